import { resolve } from 'node:path';

import { habitsFrom } from '@/stand-in/habits';
import { startStandIn, type StandIn } from '@/stand-in/server';

/** Starts the stand-in as the environment asks, and says how to reach it under `shownHost`. */
export async function serveStandIn(
  options: { host?: string; appFolder?: string },
  shownHost: string,
): Promise<StandIn> {
  const port = process.env.PORT ?? '8080';
  const standIn = await startStandIn({
    ...options,
    port: Number(port),
    folder: process.env.STAND_IN_FOLDER ?? '.stand-in',
  }).catch((error: NodeJS.ErrnoException) => {
    if (!['EADDRINUSE', 'ERR_SOCKET_BAD_PORT', 'EACCES'].includes(error.code ?? '')) throw error;
    console.error(`Port ${port} cannot be used. Set PORT to a free one, such as 8090.`);
    process.exit(1);
  });
  Object.assign(standIn, habitsFrom(process.env));

  const url = `http://${shownHost}:${standIn.port}`;
  const lines = [
    options.appFolder && `Open the app:     ${url}`,
    `Server URL:       ${url}`,
    ...standIn.company.users.map((user) => `Sign in as:       ${user.username} / ${user.password}`),
    options.appFolder && `A receipt to try: ${resolve('docs/sample-receipt.jpg')}`,
    `What it holds:    http://localhost:${standIn.port}/received`,
  ];
  console.log(`\n${lines.filter(Boolean).join('\n')}\n`);
  return standIn;
}
