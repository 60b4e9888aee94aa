import { execFileSync } from 'node:child_process';

/** The Expo CLI needs no account here, and is kept from calling its makers' servers. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
export const EXPO_CLI = require.resolve('expo/bin/cli');

export function runExpo(commandLine: string[], cwd?: string): void {
  execFileSync(process.execPath, [EXPO_CLI, ...commandLine], {
    cwd,
    env: EXPO_ENV,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
