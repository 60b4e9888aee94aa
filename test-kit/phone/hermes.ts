// Takes away what Node has and Hermes lacks.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import { Platform } from 'react-native';

const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL.includes(name)) delete Intl[name];
}
Object.defineProperty(globalThis, 'crypto', { value: undefined });

// React Native's has no `reason` and no `throwIfAborted`.
installAbortSignalPatch(AbortSignal);
Object.assign(globalThis, { AbortController, AbortSignal });

if (Platform.OS === 'ios') {
  delete Intl.NumberFormat.prototype.formatToParts;
  // There it ignores a locale's extensions, and so the digits that were asked for.
  Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
    construct: (NumberFormat, [locale, options]) =>
      new NumberFormat(locale?.replace(/-u-.*/, ''), options),
  });
}
