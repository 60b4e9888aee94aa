import { spawn, spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { EXPO_CLI, OFFLINE_ENV, ONLINE_ENV } from './expo';
import { serveStandIn } from './serve-stand-in';

const ACCOUNT_WAIT_MS = 20_000;

const localAddress = Object.values(networkInterfaces())
  .flat()
  .find((each) => each?.family === 'IPv4' && !each.internal)?.address;

// Expo Go on an iPhone wants the CLI's account in the manifest, and offline the CLI leaves it out.
// Without an account, this question stays on the computer.
const isSignedIn =
  spawnSync(process.execPath, [EXPO_CLI, 'whoami'], { env: ONLINE_ENV, timeout: ACCOUNT_WAIT_MS })
    .status === 0;

// A phone has to reach the stand-in, so here it listens beyond loopback.
void serveStandIn({ host: '0.0.0.0' }, localAddress ?? 'localhost').then(() => {
  if (!isSignedIn) {
    console.log('Expo Go on an iPhone needs `npx expo login` first: see docs/on-a-phone.md.\n');
  }
  const metro = spawn(process.execPath, [EXPO_CLI, 'start', ...process.argv.slice(2)], {
    env: isSignedIn ? ONLINE_ENV : OFFLINE_ENV,
    stdio: 'inherit',
  });
  process.on('SIGTERM', () => metro.kill());
  metro.on('exit', (code) => process.exit(code ?? 0));
});
