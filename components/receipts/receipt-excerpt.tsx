import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFileImage } from '@/hooks/receipts/use-receipt-image';
import { themedStyles } from '@/hooks/ui/use-palette';
import type { Receipt } from '@/libs/rules/model';
import type { Box } from '@/libs/rules/photo';

import { ReceiptPhoto } from './receipt-photo';

const HEIGHT = 48;
// Enough of the neighbouring lines shows to tell a subtotal from the total.
const LINE_SHARE = 0.5;
const MARGIN = 12;

/** One line of a receipt, as large as fits. */
export function ReceiptExcerpt({ receipt, box }: { receipt: Receipt; box: Box }): ReactElement {
  const styles = useStyles();
  const image = useFileImage(receipt.fileName);
  const [frameWidth, setFrameWidth] = useState(0);
  const scale = Math.min(
    Math.max(0, frameWidth - 2 * MARGIN) / (box.width * receipt.width),
    (HEIGHT * LINE_SHARE) / (box.height * receipt.height),
  );
  const [width, height] = [receipt.width * scale, receipt.height * scale];
  const left = frameWidth / 2 - (box.x + box.width / 2) * width;
  const top = HEIGHT / 2 - (box.y + box.height / 2) * height;
  return (
    <View
      testID="amount-strip"
      accessible
      role="img"
      aria-label="The line of the receipt that the amount is from"
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {typeof image === 'object' && (
        <View aria-hidden style={{ position: 'absolute', left, top, width, height }}>
          <ReceiptPhoto uri={image.uri} fit="contain" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    height: HEIGHT,
    marginBottom: 4,
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: palette.badge,
  },
}));
