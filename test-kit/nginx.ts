import { spawn } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { filesAt } from '@/scripts/files';
import { requireProgram } from '@/scripts/programs';

export const BODY_LIMIT_BYTES = 500_000;
const PROXY_TIMEOUT_MS = 3_000;

const NOBODY = { uid: 65534, gid: 65534 };
const TEMP_KINDS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

export type ProxiedCall = { path: string; status: number; encoding: string; bodyBytes: number };
export type Nginx = { url: string; calls(): ProxiedCall[]; stop(): Promise<void> };

const configuration = (port: number, serverPort: number): string => `
  daemon off;
  pid nginx.pid;
  events {}
  http {
    ${TEMP_KINDS.map((kind) => `${kind}_temp_path ${kind};`).join(' ')}
    log_format calls escape=json '{"path":"$uri","status":$status,'
      '"encoding":"$sent_http_content_encoding","bodyBytes":$body_bytes_sent}';
    access_log calls.jsonl calls;
    server {
      listen 127.0.0.1:${port} ssl;
      ssl_certificate certificate.pem;
      ssl_certificate_key key.pem;
      gzip on;
      gzip_types application/json;
      client_max_body_size ${BODY_LIMIT_BYTES};
      location /api/v1/ {
        proxy_pass http://127.0.0.1:${serverPort}/;
        proxy_http_version 1.1;
        proxy_read_timeout ${PROXY_TIMEOUT_MS}ms;
      }
    }
  }`;

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** nginx in front of a local port, as a company would set it up. It never runs as root. */
export async function startNginx(serverPort: number, certificateFolder: string): Promise<Nginx> {
  const port = await freePort();
  // Not a scratch folder: those lie in one that only this user may enter.
  const folder = fs.mkdtempSync(join(tmpdir(), 'expenses-nginx-'));
  fs.cpSync(certificateFolder, folder, { recursive: true });
  fs.writeFileSync(join(folder, 'nginx.conf'), configuration(port, serverPort));
  const user = process.getuid?.() === 0 ? NOBODY : undefined;
  if (user) for (const path of [folder, ...filesAt(folder)]) fs.chownSync(path, user.uid, user.gid);

  const commandLine = ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'];
  const nginx = spawn(requireProgram('nginx'), commandLine, user);
  let complaints = '';
  nginx.stderr.on('data', (text) => (complaints += text));
  const ended = once(nginx, 'close').finally(() => fs.rmSync(folder, { recursive: true }));

  // It writes this file once it holds the port.
  while (!fs.existsSync(join(folder, 'nginx.pid'))) {
    if (await Promise.race([ended, sleep(20)])) throw new Error(`nginx ended: ${complaints}`);
  }
  return {
    url: `https://127.0.0.1:${port}/api/v1`,
    calls() {
      const lines = fs.readFileSync(join(folder, 'calls.jsonl'), 'utf8').split('\n');
      return lines.filter(Boolean).map((line) => JSON.parse(line));
    },
    async stop() {
      nginx.kill();
      await ended;
    },
  };
}
