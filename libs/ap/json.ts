import type * as z from 'zod';

const STRING_OR_LONG_NUMBER = /"(?:[^"\\]|\\.)*"|(?<![\d.eE+-])-?[\d.]{16,}(?![\deE])/g;

/** A 64-bit id or a long rate would lose digits as a JavaScript number, so it is read as a string. */
const quoteLongNumbers = (text: string): string =>
  /[:,[]\s*-?[\d.]{16}/.test(text)
    ? text.replace(STRING_OR_LONG_NUMBER, (token) => (token[0] === '"' ? token : `"${token}"`))
    : text;

/** Undefined when the text is not JSON of this shape. */
export function readJson<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(quoteLongNumbers(text))).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}
