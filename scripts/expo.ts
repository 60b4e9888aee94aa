import { execFileSync } from 'node:child_process';

export const EXPO_CLI = require.resolve('expo/bin/cli');
export const ONLINE_ENV = { ...process.env, EXPO_NO_TELEMETRY: '1' };
/** Building needs no account, so the Expo CLI is kept from calling its makers' servers. */
export const OFFLINE_ENV = { ...ONLINE_ENV, EXPO_OFFLINE: '1' };

export function runExpo(
  commandLine: string[],
  cwd?: string,
  variables: Record<string, string> = {},
): void {
  execFileSync(process.execPath, [EXPO_CLI, ...commandLine], {
    cwd,
    env: { ...OFFLINE_ENV, ...variables },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
