import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { requireProgram } from './programs';

/** Writes `key.pem` and a self-signed `certificate.pem` for 127.0.0.1. Returns the latter's path. */
export function makeCertificate(folder: string): string {
  execFileSync(
    requireProgram('openssl'),
    [
      ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1'],
      ...['-subj', '/CN=127.0.0.1', '-addext', 'subjectAltName=IP:127.0.0.1'],
      ...['-keyout', 'key.pem', '-out', 'certificate.pem'],
    ],
    { cwd: folder, stdio: 'pipe' },
  );
  return join(folder, 'certificate.pem');
}
