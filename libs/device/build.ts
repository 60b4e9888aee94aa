import Constants from 'expo-constants';

import appJson from '@/app.json';
import packageJson from '@/package.json';

// What app.config.js made of the company's settings.
const { name = appJson.expo.name, extra = {} } = Constants.expoConfig ?? {};

export const appName: string = name;

/** As `2.0.0`, or `2.0.0 (7)` in a company's seventh build. */
export const appVersion: string =
  packageJson.version + (extra.buildNumber ? ` (${extra.buildNumber})` : '');

/** Normalised. Null where employees type the server URL. */
export const presetServerUrl: string | null = extra.serverUrl ?? null;
