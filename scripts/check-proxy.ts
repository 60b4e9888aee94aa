// Runs the `.proxy.ts` tests in a process of their own, since Node reads what it trusts as it starts.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { requireProgram } from './programs';

requireProgram('nginx');
const folder = mkdtempSync(join(tmpdir(), 'expenses-certificate-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

execFileSync(
  requireProgram('openssl'),
  [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1'],
    ...['-subj', '/CN=127.0.0.1', '-addext', 'subjectAltName=IP:127.0.0.1'],
    ...['-keyout', 'key.pem', '-out', 'certificate.pem'],
  ],
  { cwd: folder, stdio: 'pipe' },
);

const jest = [require.resolve('jest/bin/jest'), '--verbose', ...process.argv.slice(2)];
const { status } = spawnSync(process.execPath, jest, {
  stdio: 'inherit',
  env: {
    ...process.env,
    PROXY_CERTIFICATE_FOLDER: folder,
    NODE_EXTRA_CA_CERTS: join(folder, 'certificate.pem'),
  },
});
process.exitCode = status ?? 1;
