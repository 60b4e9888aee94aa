import type { ExpenseClass, GlValues } from './model';

/** The values of exactly these elements, each from the first source that has one. */
export const pickGlValues = (elements: string[], ...sources: GlValues[]): GlValues =>
  Object.fromEntries(
    elements.flatMap((element) => {
      const code = sources.find((source) => Object.hasOwn(source, element))?.[element];
      return code === undefined ? [] : [[element, code]];
    }),
  );

/** Without a listed class to go by, the values at hand name the elements. */
export const elementsInUse = (
  expenseClass: ExpenseClass | undefined,
  glValues: GlValues,
): string[] => expenseClass?.variableElements ?? Object.keys(glValues);

/** `6100-{ENT}-{CC}` as `6100-01-400`. An unfilled element is three dots. */
export const glAccountOf = (mask: string, glValues: GlValues): string =>
  mask.replace(/\{([^{}]+)\}/g, (_placeholder, element: string) =>
    Object.hasOwn(glValues, element) ? String(glValues[element]) : '…',
  );

/** Sets an element's value in a form, or clears it with null. */
export function withGlValue<Form extends { glValues: GlValues }>(
  form: Form,
  element: string,
  code: string | null,
): Form {
  const { [element]: _cleared, ...others } = form.glValues;
  return { ...form, glValues: code === null ? others : { ...form.glValues, [element]: code } };
}
