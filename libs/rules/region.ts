import { madeOnce } from './made-once';

/** How the device writes numbers and dates, and where it is now. */
export type Region = {
  locale: string;
  decimalMark: '.' | ',';
  groupMark: string;
  timeZone: string;
  currency: string;
};

const numberFormatOf = madeOnce((locale) => new Intl.NumberFormat(locale));

/** `1659.84` as `1659,84`, for a field. Without groups, it reads the same in every region. */
export const asTyped = (decimal: string, { decimalMark }: Region): string =>
  decimal.replace('.', decimalMark);

/** `1659.84` as `1.659,84`. The marks are the device's, which a user can set apart from the locale. */
export function formatDecimal(decimal: string | number, region: Region): string {
  const [whole, decimals] = String(decimal).split('.');
  const digits = [...String(Number(whole))];
  // Intl only says where the groups end: on iOS it writes a language's own digits, whatever is asked.
  const grouped = numberFormatOf(region.locale)
    .format(Number(whole))
    .split(/[.,'’\s\u066c\u060c]/)
    .map((group) => digits.splice(0, [...group].length).join(''))
    .join(region.groupMark);
  return decimals === undefined ? grouped : grouped + region.decimalMark + decimals;
}
