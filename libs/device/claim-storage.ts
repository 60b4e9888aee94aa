/** A phone runs one copy of the app, and keeps its documents. */
export const claimStorage = async (): Promise<void> => {};
