/** What an amount is, by the words before it. */
export type Kind =
  /** Looks like a total and is none: savings, counts, points, sums carried forward. */
  | 'aside'
  | 'subtotal'
  | 'tax'
  | 'tip'
  | 'fee'
  | 'discount'
  | 'rounding'
  /** "Amount" or "Sale": the total of a card slip, but a subtotal on a bill. */
  | 'amount'
  | 'total'
  /** A total that says it is the last one. */
  | 'final'
  /** What is left to pay, which after a deposit is not the total. */
  | 'due'
  | 'cash'
  | 'payment'
  | 'change'
  /** The totals of a table's columns. */
  | 'table'
  | 'other';

// Loose enough for a misread letter, and tight enough to leave out a bottle or a summer roll.
const TOTAL =
  '(?:t[oa]ta[li]|tolal|totl|totaal|^.?otal|^tota|^ttl|ttl$|summe(?!r)|gesamt|jumlah|合计|合計)';
const TAX =
  '(?:tax(?!i(?!n))|[gh]st|[psq]st|vat|m[wu]?st|ust|steuer|tva|iva|btw|impuesto|imposto|税)';
const CARD =
  'visa|master|amex|americanexp|discover|maestro|giro|debit|credit|kredit|card(?!i|am)|karte|carte|carta' +
  '|tarjeta|bancomat|multibanco|contactless|eftpos|paypal|applepay|googlepay|wallet' +
  '|^(?:mc|cb|ec|pin|pinnen|atm|eccash)$';

/** In English, German, French, Spanish, Italian, Dutch and Portuguese. The first match counts. */
const RULES: [Kind, string][] = [
  ['aside', 'suggest|recommend|saved|saving|gespart|erspar|econom|ahorr|risparm|bespaar|voordeel'],
  ['aside', 'points|punkte|forward|ubertrag|pagetotal|available|remaining|limit|previous|cashback'],
  ['aside', '(?:card|gift|new|account)bal|wouldbe|supplies|(?:zero|standard)rated'],
  ['aside', 'per(?:person|guest|night|pass|gal|lit)|eachpay|average|exchange|taxable|umrechn'],
  [
    'aside',
    `${TOTAL}(?:of|no)?(?:qt[yv]|quantit|unit|number|mile|dist|gallon|lit[re]|artik|artic)`,
  ],
  ['change', 'ch?ange|chng|^cg$|r.{1,2}c?k?geld|zur.ck|rendu|monnaie|cambio|^resto|troco|wisselg'],
  ['change', '^terug|^retour|^baki|vuelto|devol|釣'],
  [
    'subtotal',
    `(?:s[uo0][bho]|^s|sous|soto)-?${TOTAL}|subt[otla]|^sub$|zwischens|zwsumme|parziale|小[计計]`,
  ],
  ['subtotal', `${TOTAL}.*(?:excl|exc${TAX}|ex${TAX}|before|pretax|ohne|sin${TAX}|sem${TAX}|hors)`],
  ['subtotal', `${TOTAL}(?:ht$|hteur|netto)|^netto(?!a)|imponib|montantht|pretax|^excl|beforetax`],
  ['subtotal', `(?:items?|food|beverages?|drinks?|bar|liquor|merchandise|seat|room)${TOTAL}`],
  [
    'subtotal',
    `${TOTAL}(?:items?|food|beverage|room)|^(?:base|air|meter|trip)?fare$|^net(?:amount)?$`,
  ],
  ['final', `${TOTAL}.*(?:round|afteradj)|round(?:ed|d)?${TOTAL}|(?:grand|nett?|final)${TOTAL}`],
  ['rounding', '(?<!g)round|rnd|rundung|arrond|redond|arrotond|afrond|arredond|^adj'],
  [
    'final',
    `${TOTAL}.*(?:inc|ink|ttc|with|after|con${TAX}|com${TAX}|compl|geral|general|charge[sd]$)`,
  ],
  [
    'discount',
    'disc(?!over)|coupon|promo|rabatt|nachlass|remise|descuento|sconto|korting|desconto',
  ],
  [
    'tip',
    '(?:^|add|total|driver|card|credit|charge)tips?|tips?$|gratuit|trinkgeld|pourboire|propina',
  ],
  ['tip', 'mancia|fooi|gorjeta'],
  [
    'due',
    'zuzah|zahlbetrag|apayer|aregler|apagar|dapagare|tebetalen|tevoldoen|payable|topay|tobepaid|payth',
  ],
  ['due', `balance|(?:${TOTAL}|amount|amt|bal|payment)(?:due|owing|owed)|^due$|saldo|solde`],
  ['final', 'endbetrag|endsumme|rechnungsbetrag|gesamtbetrag|montantttc|amountcharged|amountincl'],
  ['tax', `${TOTAL}(?:sales|of|de|du)?${TAX}|${TAX}(?:es)?(?:amt|amount)?${TOTAL}$`],
  ['total', `^(?:${TOTAL}|parking)fee$`],
  ['fee', 'servic|serviz|svc|srv|surcharge|(?<!cof)fees?$|bedienung|delivery|tolls?$|coperto'],
  [
    'cash',
    'cash(?!less|ier|ew)|^bar(?:geld|zahlung|eur|euro)?$|gegeben|espece|efectivo|contant|dinheiro',
  ],
  ['cash', 'numerario|tunai|entreg|tender|received|預'],
  ['payment', `${TOTAL}(?:paid|payments?|credits?)|^(?!${TOTAL}).*(?:${CARD})`],
  ['total', `${TOTAL}|^tot$|^som[am]?$|^suma$`],
  [
    'payment',
    'cashless|paid|payment|deposit|voucher|zahlung|bezahlt|paiement|pay[eé]$|pag[oa]|betaald|^pay$',
  ],
  ['tax', `^(?:incl?|inkl|dont|di|enth).*${TAX}|^.?${TAX}|${TAX}(?:es)?.?$|tax|^tx`],
  ['amount', '^(?:sale|purchase|transaction|trans|fuel|charged?)?(?:amount|amt|sale|purchase)$'],
  ['amount', '^(?:betrag|montant|importe|importo|bedrag|valor|brutto|price|charged?)$'],
];
const PATTERNS = RULES.map(([kind, source]) => ({ kind, pattern: new RegExp(source) }));

const CURRENCY = /^(?:r[mhn]|myr|usd|euro?|gbp|chf)|(?:r[mhn]|myr|usd|euro?|gbp|chf)$/;

/** Only a label's letters count, since the reader drops spaces and takes letters for digits. */
export const lettersOf = (label: string): string =>
  label
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replace(/(?<=[a-z])1(?=[a-z])|(?<=ta)1/g, 'l')
    .replace(/[^a-z\u4e00-\u9fff]/g, '')
    .replace(CURRENCY, '');

export const kindOf = (letters: string): Kind =>
  PATTERNS.find(({ pattern }) => pattern.test(letters))?.kind ?? 'other';

export const isTotal = ({ kind }: { kind: Kind }): boolean =>
  kind === 'total' || kind === 'final' || kind === 'due';

export const isPayment = ({ kind }: { kind: Kind }): boolean =>
  kind === 'cash' || kind === 'payment';

export const namesTax = (letters: string): boolean => new RegExp(TAX).test(letters);
export const namesCard = (letters: string): boolean => new RegExp(CARD).test(letters);
