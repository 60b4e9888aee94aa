// A browser has no keychain. Its storage is private to this origin.

export const readSecret = async (key: string): Promise<string | null> => localStorage.getItem(key);

export const writeSecret = async (key: string, value: string): Promise<void> =>
  localStorage.setItem(key, value);

export const deleteSecret = async (key: string): Promise<void> => localStorage.removeItem(key);
