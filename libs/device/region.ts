import { getCalendars, getLocales } from 'expo-localization';

import { logFault } from '@/libs/log';
import { madeOnce } from '@/libs/rules/made-once';
import type { Region } from '@/libs/rules/region';

/** Intl refuses some of the names that a phone gives its zone. Its own is then the best there is. */
const usableZone = madeOnce((timeZone) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch (error) {
    logFault('region.timeZone', error);
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
});

export function readRegion(): Region {
  const [locale] = getLocales();
  const decimalMark = locale.decimalSeparator === ',' ? ',' : '.';
  const groupMark = /^[.,'’\s]$/.exec(locale.digitGroupingSeparator ?? '')?.[0];
  // The language's own tag ignores the region that the user has set.
  const tag = [locale.languageCode ?? 'en', locale.regionCode].filter(Boolean).join('-');
  return {
    locale: `${tag}-u-ca-gregory-nu-latn`,
    decimalMark,
    groupMark: groupMark ?? (decimalMark === ',' ? '.' : ','),
    // Not from `Date`, which on a phone stays in the zone that the app started in.
    timeZone: usableZone(getCalendars()[0].timeZone ?? ''),
    currency: locale.currencyCode ?? 'USD',
  };
}
