import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { EXPO_CLI, EXPO_ENV } from './expo';
import { serveStandIn } from './serve-stand-in';

const localAddress = Object.values(networkInterfaces())
  .flat()
  .find((each) => each?.family === 'IPv4' && !each.internal)?.address;

// A phone has to reach the stand-in, so here it listens beyond loopback.
void serveStandIn({ host: '0.0.0.0' }, localAddress ?? 'localhost').then(() => {
  const metro = spawn(process.execPath, [EXPO_CLI, 'start', ...process.argv.slice(2)], {
    env: EXPO_ENV,
    stdio: 'inherit',
  });
  process.on('SIGTERM', () => metro.kill());
  metro.on('exit', (code) => process.exit(code ?? 0));
});
