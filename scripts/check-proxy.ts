// Runs the `.proxy.ts` tests in a process of their own, since Node reads what it trusts as it starts.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { makeCertificate } from './certificate';
import { requireProgram } from './programs';

requireProgram('nginx');
const folder = mkdtempSync(join(tmpdir(), 'expenses-certificate-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

const jest = [require.resolve('jest/bin/jest'), '--verbose', ...process.argv.slice(2)];
const { status } = spawnSync(process.execPath, jest, {
  stdio: 'inherit',
  env: {
    ...process.env,
    PROXY_CERTIFICATE_FOLDER: folder,
    NODE_EXTRA_CA_CERTS: makeCertificate(folder),
  },
});
process.exitCode = status ?? 1;
