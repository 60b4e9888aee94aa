import './back-button';
import { storageClaim } from './open-storage.web';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would run at once.
const loadScreens = (): void => require('expo-router/entry');

// The screens keep the page busy as they load, so SQLite's worker is set going first.
void Promise.allSettled([storageClaim]).then(() => setTimeout(loadScreens));
