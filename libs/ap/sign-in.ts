import type { Checked } from '@/libs/rules/refusal';

import { createApClient } from './client';
import type { LoginReply } from './schemas';

export async function logInAt(
  serverUrl: string,
  username: string,
  password: string,
): Promise<Checked<LoginReply>> {
  const answer = await createApClient({ serverUrl }).logIn(username, password);
  if (answer.kind === 'accepted') return { value: answer.value };

  const status = answer.kind === 'unauthorised' ? 401 : answer.status;
  if (status === null) return { error: "Can't reach server" };
  if (status === 401 || status === 403) {
    return { error: 'Sign-in was refused. Check your username and password.' };
  }
  if (status >= 500 || (answer.kind === 'unclear' && status >= 400)) {
    return { error: `The server is unavailable (status ${status}). Try again in a moment.` };
  }
  return { error: 'This address does not answer like an AP server. Check the server URL.' };
}
