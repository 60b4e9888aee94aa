/** Counts code points, so that an emoji is not two characters. */
export const characterCount = (text: string): number => [...text].length;

export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

// Letters whose stroke or ligature Unicode does not split off as an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};

/** Drops case and accents, so that "zurich" finds "Zürich". */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđı’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

export const wordsOf = (text: string): string[] => text.match(/\S+/g) ?? [];
