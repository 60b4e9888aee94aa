/** No link opens an inner screen: each depends on the one below it. Null leaves a running app where it is. */
export const redirectSystemPath = ({ initial }: { initial: boolean }): string | null =>
  initial ? '/' : null;
