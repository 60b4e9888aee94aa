/** For what is slow to make, above all on a phone: Intl's formats, and style sheets. */
export function madeOnce<Made, Key = string>(make: (key: Key) => Made): (key: Key) => Made {
  const made = new Map<Key, Made>();
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key) as Made;
  };
}
