import type { Connection, Exchange, Tried } from './connection';
import { adviceFor, describe } from './describe';
import { failed, passed, warning, type Advice, type Finding } from './findings';

/** The finding for an exchange that did not go as the app needs. */
export const faultOf = (
  connection: Connection,
  check: string,
  exchange: Exchange,
  advice: Advice,
  level: typeof failed | typeof warning = failed,
): Finding => level(check, describe(connection, exchange), adviceFor(exchange, advice));

/** Passes when the app would take the answer for "stored". */
export const expectAccepted = (
  connection: Connection,
  check: string,
  { kind, exchange }: Tried<unknown>,
  advice: Advice,
  level: typeof failed | typeof warning = failed,
): Finding =>
  kind === 'accepted'
    ? passed(check, `status ${exchange.status}, ${exchange.ms} ms`)
    : faultOf(connection, check, exchange, advice, level);
