import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export async function shareText(title: string, message: string): Promise<'shared' | 'copied'> {
  await Share.share({ title, message }, { subject: title });
  return 'shared';
}

export const sharePhoto = (uri: string, _fileName: string): Promise<void> =>
  shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
