import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** A photo that is `contain`ed may be zoomed, so it keeps every pixel. */
export function ReceiptPhoto({
  uri,
  fit,
}: {
  uri: string;
  fit: 'cover' | 'contain';
}): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel="Photo of the receipt"
      contentFit={fit}
      allowDownscaling={fit === 'cover'}
      // A cached copy would outlive the wipe.
      cachePolicy="none"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
