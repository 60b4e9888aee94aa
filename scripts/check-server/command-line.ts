import { parseArgs } from 'node:util';

import { normaliseServerUrl } from '@/libs/rules/server-url';

import type { Credentials } from './sign-in-checks';

export const USAGE = `Checks an AP server with the app's own client.

  AP_USERNAME=... AP_PASSWORD=... npm run check:server -- URL [--write]

  URL              As an employee would type it, such as ap.example.com/api/v1.
  --write          Also files a report named "TEST, do not pay", and an empty one, to try
                   repeats, refusals and receipts. Without it, the check signs in and only reads.
  --class ID       The monetary class for --write. Default: the first that needs no receipt.
  --currency CODE  The currency for --write. Default: the login reply's, or else USD.

Exits with 0 if nothing failed, 1 if a check failed, and 2 if it could not start.
docs/ap-api.md has the rules that it checks.`;

export type Request = Credentials & {
  serverUrl: string;
  mayWrite: boolean;
  classId?: string;
  currency?: string;
};

const OPTIONS = {
  write: { type: 'boolean', default: false },
  class: { type: 'string' },
  currency: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const;

/** Throws when the command is wrong. No message repeats an argument's value, which may be a password. */
export function readCommandLine(
  args: string[],
  variables: Record<string, string | undefined>,
): Request | 'help' {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help) return 'help';
  const [typedUrl] = positionals;
  if (!typedUrl?.trim() || positionals.length > 1) throw new Error('Give one server URL.');
  const serverUrl = normaliseServerUrl(typedUrl, false);
  if (serverUrl.error !== undefined) throw new Error(serverUrl.error);

  const currency = values.currency?.toUpperCase();
  if (currency !== undefined && !/^[A-Z]{3}$/.test(currency)) {
    throw new Error('--currency takes a code of three letters, such as EUR.');
  }
  const username = variables.AP_USERNAME?.trim();
  const password = variables.AP_PASSWORD;
  if (!username || !password)
    throw new Error('Set AP_USERNAME and AP_PASSWORD to an employee account.');
  return {
    serverUrl: serverUrl.value,
    username,
    password,
    mayWrite: values.write,
    classId: values.class,
    currency,
  };
}
