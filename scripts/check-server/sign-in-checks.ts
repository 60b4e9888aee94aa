import type { LoginReply } from '@/libs/ap/schemas';
import { explainFailedLogin } from '@/libs/ap/sign-in';

import type { Connection, Tried } from './connection';
import { failed, passed, warning, type Checks, type Finding } from './findings';
import { faultOf } from './judge';

export type Credentials = { username: string; password: string };

function fixForLogin(status = 0): string {
  if (status < 300) return 'Answer with JSON that has `userId` and `token` at its top level.';
  if ([400, 401, 403, 422, 423].includes(status)) {
    return 'Check AP_USERNAME and AP_PASSWORD. They go as JSON: {"username", "password"}.';
  }
  return status >= 500 || status === 429
    ? 'See the logs of the server and of any proxy before it.'
    : 'Give the URL under which POST /login answers, with any path such as /api/v1.';
}

function checkTransport({ serverUrl }: Connection): Finding {
  const isTrustWidened =
    process.env.NODE_EXTRA_CA_CERTS || process.env.NODE_TLS_REJECT_UNAUTHORIZED === '0';
  const advice = {
    harm: 'A phone may refuse to connect. Android trusts no authority that a company installs.',
    fix: 'Check the address that employees will use, with a certificate from a public authority.',
  };
  if (serverUrl.startsWith('http:')) {
    return warning('HTTPS', 'plain HTTP, which the app allows only on the same device', advice);
  }
  return isTrustWidened
    ? warning(
        'HTTPS',
        'not proved: a NODE_ variable changes which certificates are trusted',
        advice,
      )
    : passed('HTTPS', 'the certificate is trusted');
}

const checkCurrency = (connection: Connection, { baseCurrency }: LoginReply): Finding =>
  baseCurrency
    ? passed('Base currency', connection.quote(baseCurrency))
    : warning('Base currency', 'the login reply names none that can be read', {
        harm: 'The app starts with the currency of the phone’s region, and each employee must correct it in Defaults.',
        fix: 'Add `baseCurrency`, an ISO 4217 code such as "USD", to the login reply.',
      });

/** Leaves the connection signed in. Null when it could not. */
export async function* checkSignIn(
  connection: Connection,
  { username, password }: Credentials,
): Checks<LoginReply | null> {
  async function logIn(): Promise<Tried<LoginReply>> {
    // The app sends no token with a login.
    const login = await connection.call((client) => client.logIn(username, password), '');
    if (login.kind === 'accepted') connection.useToken(login.value.token);
    return login;
  }

  const first = await logIn();
  // Never after a refusal, which could lock the account.
  const second = first.kind === 'accepted' ? await logIn() : first;
  if (second.kind !== 'accepted') {
    const message = explainFailedLogin({ ...second.failure, words: undefined });
    yield faultOf(connection, first === second ? 'Sign-in' : 'Second sign-in', second.exchange, {
      harm: `They cannot sign in, and see a message such as “${message}”`,
      fix: fixForLogin(second.exchange.status),
    });
    return null;
  }

  yield passed('Sign-in', `status ${first.exchange.status}, ${first.exchange.ms} ms`);
  yield checkTransport(connection);
  yield first.kind === 'accepted' && first.value.userId === second.value.userId
    ? passed('Stable userId', 'the same at two sign-ins')
    : failed('Stable userId', 'it differed between two sign-ins', {
        harm: 'After signing in again, they no longer see the expenses that they had recorded.',
        fix: 'Return the same `userId` for a person at every login.',
      });
  yield checkCurrency(connection, second.value);
  return second.value;
}
