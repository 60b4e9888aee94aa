import type { Failure } from '@/libs/rules/failure';

const WRONG_ADDRESS = [404, 405, 410, 415];

/** Why a login came to nothing, in the server's words where it has some. */
export function explainFailedLogin({ code, status, words }: Failure): string {
  if (status === undefined) return "Can't reach server";
  if (code === 'notUnderstood' || WRONG_ADDRESS.includes(status)) {
    return 'This address does not answer like an AP server. Check the server URL.';
  }
  if (code === 'unavailable' && !(status === 429 && words)) {
    return `The server is unavailable (status ${status}). Try again in a moment.`;
  }
  if (words) return `Sign-in was refused: ${words}`;
  return status === 423
    ? 'Sign-in was refused: the account is locked. Ask your help desk.'
    : 'Sign-in was refused. Check your username and password.';
}
