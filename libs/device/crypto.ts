import { CryptoDigestAlgorithm, digest, digestStringAsync, randomUUID } from 'expo-crypto';

export const newId = (): string => randomUUID();

export async function digestOf(content: string | Uint8Array): Promise<string> {
  if (typeof content === 'string') return digestStringAsync(CryptoDigestAlgorithm.SHA256, content);
  const bytes = await digest(CryptoDigestAlgorithm.SHA256, content as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
