import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { loggedAs } from '@/libs/log';

// Long enough that a double tap opens one sheet.
const SHEET_OPENS_MS = 1_500;

export async function shareText(title: string, message: string): Promise<'shared' | 'copied'> {
  const sharing = Share.share({ title, message }, { subject: title });
  // iOS never answers when the user picks an app and then cancels there.
  const opening = new Promise<null>((resolve) => setTimeout(resolve, SHEET_OPENS_MS, null));
  if ((await Promise.race([sharing, opening])) === null) sharing.catch(loggedAs('share.text'));
  return 'shared';
}

export const sharePhoto = (uri: string, _fileName: string): Promise<void> =>
  shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
