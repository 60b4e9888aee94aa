/** What a receipt's wording gives away about where it was printed. */
export type Place = {
  /** The likeliest first. */
  currencies: string[];
  /** Undefined where both orders are in use. */
  monthFirst?: boolean;
};

const US_STATES =
  'A[LKZR]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]' +
  '|T[NX]|UT|V[AT]|W[AIVY]';

const dayFirst = (currencies: string): Place => ({
  currencies: currencies.split(' '),
  monthFirst: false,
});

const PLACES: [RegExp, Place][] = [
  [/sdn\.? ?bhd|malaysia|selangor|kuala ?lumpur|\bjalan|\bjohor/i, dayFirst('MYR')],
  [/singapore ?\(?\d{6}|pte\.? ?ltd/i, dayFirst('SGD')],
  [/\bABN:? ?\d|\b(?:NSW|VIC|QLD) ?\d{4}\b/, dayFirst('AUD')],
  [/\b[A-Z]\d[A-Z] \d[A-Z]\d\b|\b(?:HST|TPS|TVQ)\b/, { currencies: ['CAD'] }],
  [
    new RegExp(`(?:[a-z]|, ?|[A-Za-z] )(?:${US_STATES})[,. ]{0,2}\\d{5}(?:-\\d{4})?$`, 'm'),
    { currencies: ['USD'], monthFirst: true },
  ],
  [/\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}$|\.co\.uk\b/m, dayFirst('GBP')],
  [/\bGSTIN\b|\b[CS]GST\b/, dayFirst('INR')],
  [/\bCNPJ\b/, dayFirst('BRL')],
  [/\bR\.?F\.?C\b/, dayFirst('MXN')],
  [/mwst|ust-?id|steuer-?n|r[uü]ckgeld|bargeld|kassenbon|vielen ?dank/i, dayFirst('EUR CHF')],
  [
    /p\.? ?iva|partita ?iva|scontrino|documento ?(?:fisc|comm)|\bcopert[io]|\bcassa\b/i,
    dayFirst('EUR CHF'),
  ],
  [/\bbtw\b|\bkvk\b|\bsiret\b|\b[cn]\.?i\.?f\b|contribuinte/i, dayFirst('EUR')],
  [/\btva\b/i, dayFirst('EUR CHF MAD XOF XAF TND RON')],
  [
    /\bsales ?tax|(?:\([2-9]\d\d\) ?|\b[2-9]\d\d-)\d{3}-\d{4}\b/i,
    { currencies: ['USD', 'CAD'], monthFirst: true },
  ],
  [/\biva\b|\bvat\b|\b(?:datum|fecha)\b/i, { currencies: [], monthFirst: false }],
];

/** Takes the text as printed, one line of it to a line. */
export const placeOf = (text: string): Place | null =>
  PLACES.find(([clue]) => clue.test(text))?.[1] ?? null;
