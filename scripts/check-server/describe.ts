import { isMarkup, readServerWords } from '@/libs/ap/server-words';

import type { Connection, Exchange } from './connection';
import type { Advice } from './findings';

type Trouble = { cause: RegExp; words: string; fix: string };

const TROUBLES: Trouble[] = [
  {
    cause: /CERT_HAS_EXPIRED|CERT_NOT_YET_VALID/,
    words: 'the certificate is out of date',
    fix: 'Renew the certificate.',
  },
  {
    cause: /ALTNAME/,
    words: 'the certificate is for another host',
    fix: 'Use a name that the certificate lists, or get a certificate for this one.',
  },
  {
    cause: /CERT|UNABLE_TO_VERIFY/,
    words: 'the certificate is not trusted',
    fix: 'Serve the whole chain, from a public authority. To check a test server meanwhile, name its authority’s PEM file in NODE_EXTRA_CA_CERTS.',
  },
  {
    cause: /EPROTO|ERR_SSL/,
    words: 'this port does not speak HTTPS',
    fix: 'Check the port, and that it offers TLS 1.2 or later.',
  },
  {
    cause: /ENOTFOUND|EAI_AGAIN/,
    words: 'the host name is not known',
    fix: 'Check its spelling, and whether this computer needs a VPN.',
  },
  {
    cause: /ECONNREFUSED/,
    words: 'nothing listens at this address',
    fix: 'Start the server, or check the host and the port.',
  },
  {
    cause: /ERR_CANCELED|ETIMEDOUT/,
    words: 'no reply came in time',
    fix: 'Answer within 30 s. Check firewalls, and whether this computer needs a VPN.',
  },
];
const BROKEN_OFF = {
  words: 'the connection broke off',
  fix: 'See the logs of the server and of any proxy before it.',
};
const NO_REDIRECTS =
  'Answer at this very path, without a redirect: iPhones drop the token on one. If the API is elsewhere, use that URL.';

const troubleOf = ({ errorCode = '' }: Exchange): Omit<Trouble, 'cause'> =>
  TROUBLES.find(({ cause }) => cause.test(errorCode)) ?? BROKEN_OFF;

const isRedirect = ({ status = 0, location }: Exchange): boolean =>
  status >= 300 && status < 400 && location !== '';

/** What the server did, such as `status 422, “over budget”`. */
export function describe({ quote }: Connection, exchange: Exchange): string {
  const { status, errorCode, location, text } = exchange;
  if (status === undefined) return `${troubleOf(exchange).words} (${errorCode ?? 'no code'})`;
  // A query often carries a ticket.
  if (isRedirect(exchange))
    return `a redirect (${status}) to ${quote(location.replace(/[?#].*/s, ''))}`;
  if (isMarkup(text)) return `status ${status}, with a web page`;
  // A success is never quoted: a login's may hold a token in a place that is not known.
  const words = status >= 400 ? readServerWords(text, 'text/plain') : undefined;
  return words ? `status ${status}, “${quote(words)}”` : `status ${status}`;
}

/** A check's own fix would mislead when the call never reached the API. */
export function adviceFor(exchange: Exchange, advice: Advice): Advice {
  if (exchange.status === undefined) return { ...advice, fix: troubleOf(exchange).fix };
  return isRedirect(exchange) ? { ...advice, fix: NO_REDIRECTS } : advice;
}
