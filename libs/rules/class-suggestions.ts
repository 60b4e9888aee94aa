import type { ClassKind, Expense, ExpenseClass } from './model';
import { foldForSearch } from './text';

const MOST_SUGGESTIONS = 3;

// Every company names its classes differently. Each topic has the beginnings of words in such a
// name, and the words that a receipt of that kind prints.
const TOPICS: [names: RegExp, printed: string][] = [
  [
    /\b(meal|food|dining|restaurant|lunch|dinner|breakfast|entertain|hospitality|bewirtung|verpflegung|repas|comida|pasti|maaltijd|refeic)/,
    'restaurant ristorante restaurante diner cafe caffe bistro grill kitchen pizzeria bakery bar table tisch server guests gratuity dine coffee latte tea soda beer wine burger sandwich salad pizza soup chicken fries breakfast lunch dinner menu',
  ],
  [
    /\b(lodg|hotel|accommod|ubernacht|unterkunft|heberg|aloja|alloggi|overnacht|hosped)/,
    'hotel motel inn suites resort lodge folio room night nights occupancy arrival accommodation lodging zimmer ubernachtung chambre habitacion',
  ],
  [
    /\b(air|flight|flug|vols?\b|vuelo|vlucht|voo)/,
    'airline airlines airways air flight airfare boarding itinerary passenger baggage economy flug',
  ],
  [
    /\b(taxi|cab\b|ride|ground|transport|transfer)/,
    'taxi cab uber lyft ride driver medallion fare pickup dropoff fahrpreis',
  ],
  [/\b(rail|train|bahn|public trans)/, 'rail railway train amtrak bahn sncf platform metro'],
  [
    /\b(fuel|gas|petrol|diesel|tank|kraftstoff|carbur|combust|benz)/,
    'fuel gas gasoline petrol diesel unleaded pump gallons gal litres liters tankstelle zapfsaule',
  ],
  [/\b(park(?!ing (fine|ticket))|toll|maut|peage)/, 'parking garage valet parkhaus toll'],
  [/\b(car (hire|rental)|rental|mietwagen)/, 'rental hertz avis sixt europcar vehicle odometer'],
  [
    /\b(office|suppl|stationery|buro)/,
    'office stationery paper toner ink pens printing staples supplies',
  ],
  [/\b(material|hardware|tool)/, 'hardware lumber screws bolts tools cable baumarkt'],
  [/\b(post|ship|courier|porto)/, 'postage shipping parcel stamps courier tracking'],
];

export type SuggestionClues = {
  kind: ClassKind;
  note: string;
  /** Of the receipt. */
  words: string[];
  /** The report's other expenses. */
  expenses: Pick<Expense, 'note' | 'classId'>[];
  /** Latest first. */
  recentIds: string[];
};

const wordsIn = (text: string): string[] => foldForSearch(text).match(/\p{L}{3,}/gu) ?? [];

/** By the same merchant in this report, then the receipt's words, recent use and the server's order. */
export function suggestClasses(classes: ExpenseClass[], clues: SuggestionClues): ExpenseClass[] {
  const printed = new Set(wordsIn(`${clues.note} ${clues.words.join(' ')}`));
  const topics = TOPICS.map(([names, words]) => ({
    names,
    hits: words.split(' ').filter((word) => printed.has(word)).length,
  })).filter(({ hits }) => hits > 0);
  const merchant = foldForSearch(clues.note).trim();
  const sameMerchant = new Set(
    clues.expenses.flatMap(({ note, classId }) =>
      merchant !== '' && foldForSearch(note).trim() === merchant ? classId : [],
    ),
  );

  function scoreOf({ id, name }: ExpenseClass): number {
    const folded = topics.length > 0 ? foldForSearch(name) : '';
    const hits = Math.max(0, ...topics.map((topic) => (topic.names.test(folded) ? topic.hits : 0)));
    const recency = clues.recentIds.includes(id) ? 1 / (2 + clues.recentIds.indexOf(id)) : 0;
    return (sameMerchant.has(id) ? 1000 : 0) + hits + recency;
  }
  return classes
    .filter(({ kind }) => kind === clues.kind)
    .map((expenseClass) => ({ expenseClass, score: scoreOf(expenseClass) }))
    .sort((one, other) => other.score - one.score)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ expenseClass }) => expenseClass);
}
