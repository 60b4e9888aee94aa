import { MAX_LIST_VALUES } from '@/libs/rules/limits';

import type { Step } from './pace';

/** Small enough that a search or a keystroke waiting behind one batch does not feel it. */
const VALUES_PER_BATCH = 500;
const CHARACTERS_PER_BATCH = 100_000;

/** Each slice is some of the array's items with the commas between them, not yet checked. */
export type SlicedList = { slices: string[]; itemCount: number };

const [QUOTE, BACKSLASH, COMMA, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] = [
  ...'"\\,[]{}',
].map((character) => character.charCodeAt(0));
const ARRAY_FIELD = /"(?!errors?")[^"]*"\s*:\s*\[/;
const PAGING_FIELD = /"[\w@.]*(next|page|cursor|has_?more|offset)\w*"\s*:/i;
const EDGE_CHARACTERS = 2_000;

/** An object's own fields stand before or after its array, so only its two ends are read. */
function faultOfObject(json: string): 'wrapped' | 'paged' | 'malformed' {
  const head = json.slice(0, EDGE_CHARACTERS);
  const arrayAt = head.search(ARRAY_FIELD);
  if (arrayAt < 0) return 'malformed';
  const tail = json.slice(-EDGE_CHARACTERS);
  const ownFields = head.slice(0, arrayAt) + tail.slice(tail.lastIndexOf('}]') + 1);
  return PAGING_FIELD.test(ownFields) ? 'paged' : 'wrapped';
}

/** The index of the comma that ends the item at `start`, or the text's length. */
function endOfItem(items: string, start: number): number {
  let depth = 0;
  let isInString = false;
  for (let at = start; at < items.length; at++) {
    const code = items.charCodeAt(at);
    if (code === QUOTE) isInString = !isInString;
    else if (isInString) at += code === BACKSLASH ? 1 : 0;
    else if (code === OPEN_ARRAY || code === OPEN_OBJECT) depth++;
    else if (code === CLOSE_ARRAY || code === CLOSE_OBJECT) depth--;
    else if (code === COMMA && depth === 0) return at;
  }
  return items.length;
}

/** Cuts a JSON array between its items, since one `JSON.parse` of a long list would stall typing. */
export async function sliceList(
  text: string,
  step: Step,
): Promise<SlicedList | 'wrapped' | 'paged' | 'malformed' | 'tooLong'> {
  const json = text.trim();
  if (json.startsWith('{')) return faultOfObject(json);
  if (!json.startsWith('[') || !json.endsWith(']')) return 'malformed';
  const items = json.slice(1, -1).trim();
  if (items.endsWith(',')) return 'malformed';

  const slices: string[] = [];
  let itemCount = 0;
  let next = 0;
  const cutSlice = (): void => {
    const start = next;
    const lastItem = itemCount + VALUES_PER_BATCH;
    while (itemCount < lastItem && next < Math.min(items.length, start + CHARACTERS_PER_BATCH)) {
      next = endOfItem(items, next) + 1;
      itemCount++;
    }
    slices.push(items.slice(start, next - 1));
  };
  while (next < items.length && itemCount <= MAX_LIST_VALUES) await step(cutSlice);
  return itemCount > MAX_LIST_VALUES ? 'tooLong' : { slices, itemCount };
}
