import * as z from 'zod';

import { readJson } from './json';

// Where frameworks put a refusal's text, best first.
const PLACES = [
  ...['reason', 'detail', 'errors', 'title', 'message'],
  ...['defaultmessage', 'msg', 'error_description', 'error'],
];
const LONGEST_WORDS = 300;

const entriesOf = (value: object): [string, unknown][] => Object.entries(value);

function wordsIn(value: unknown): string {
  if (typeof value === 'string') return value.trim();
  if (typeof value !== 'object' || value === null) return '';
  if (Array.isArray(value)) return value.map(wordsIn).filter(Boolean).join('; ');
  const fields = new Map(entriesOf(value).map(([name, field]) => [name.toLowerCase(), field]));
  const placed = PLACES.map((place) =>
    place === 'errors' ? wordsOfErrors(fields.get(place)) : wordsIn(fields.get(place)),
  );
  return placed.find(Boolean) ?? wordsByField(value);
}

/** `errors` is a list, or each field's messages. */
const wordsOfErrors = (errors: unknown): string =>
  typeof errors === 'object' && errors !== null && !Array.isArray(errors)
    ? wordsByField(errors, true)
    : wordsIn(errors);

/** `{"amount": ["is too high"]}` as `amount: is too high`. Rails sends this bare. */
const wordsByField = (value: object, mayBeText = false): string =>
  entriesOf(value)
    .filter(([, messages]) => mayBeText || Array.isArray(messages))
    .map(([field, messages]) => [field === 'base' ? '' : field, wordsIn(messages)])
    .filter(([, words]) => words)
    .map((parts) => parts.filter(Boolean).join(': '))
    .join('; ');

export const isMarkup = (text: string): boolean => /^\s*</.test(text);

/** What the server says about a refusal, if anything. A web page says nothing. */
export function readServerWords(text: string, contentType: string): string | undefined {
  const json = readJson(text, z.unknown());
  const isPlain = /^text\/plain/i.test(contentType) && !isMarkup(text);
  const words = json === undefined && isPlain ? text : wordsIn(json);
  const line = words.replace(/\s+/g, ' ').trim();
  if (line === '') return undefined;
  return line.length > LONGEST_WORDS ? `${line.slice(0, LONGEST_WORDS)}…` : line;
}

const FAILED_STATUS = /^(err|fail|reject|refus|invalid|denied|declin|[45]\d\d$)/i;

/** Some servers refuse with a 200, and say so in its body. */
export const showsFailure = (body: object): boolean =>
  entriesOf(body).some(([name, value]) => {
    if (/^(is)?(success|ok|accepted|stored|saved|valid)$/i.test(name)) {
      return /^(false|0)$/i.test(String(value));
    }
    if (/^(status|statuscode|state|result)$/i.test(name)) return FAILED_STATUS.test(String(value));
    const isFilled = typeof value === 'object' ? Object.keys(value ?? {}).length > 0 : !!value;
    return /^(errors?|reason|error_?(message|code))$/i.test(name) && isFilled;
  });
