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
      // A receipt's name is at its head, and the middle of a page may be blank.
      contentPosition={fit === 'cover' ? 'top left' : 'center'}
      allowDownscaling={fit === 'cover'}
      // A cached copy would outlive the wipe.
      cachePolicy="none"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
