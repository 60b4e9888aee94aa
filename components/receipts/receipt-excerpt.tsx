import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFileImage } from '@/hooks/receipts/use-receipt-image';
import { themedStyles } from '@/hooks/ui/use-palette';
import type { Receipt } from '@/libs/rules/model';
import type { Box } from '@/libs/rules/photo';

import { ReceiptPhoto } from './receipt-photo';

const STRIP_HEIGHT = 48;
const HEIGHT_WITH_LINES_BELOW = 132;
// Enough of the neighbouring lines shows to tell a subtotal from the total.
const LINE_SHARE = 0.65;
const MARGIN = 12;

type Props = { receipt: Receipt; box: Box; hasLinesBelow: boolean };

/** Where a picture starts so that this point of it is central, with no gap at one side only. */
const offsetFor = (point: number, length: number, frame: number): number =>
  length < frame
    ? (frame - length) / 2
    : Math.min(0, Math.max(frame - length, frame / 2 - point * length));

/** One line of a receipt, as large as fits. */
export function ReceiptExcerpt({ receipt, box, hasLinesBelow }: Props): ReactElement {
  const styles = useStyles();
  const image = useFileImage(receipt.fileName);
  const [frameWidth, setFrameWidth] = useState(0);
  const scale = Math.min(
    Math.max(0, frameWidth - 2 * MARGIN) / (box.width * receipt.width),
    (STRIP_HEIGHT * LINE_SHARE) / (box.height * receipt.height),
  );
  const [width, height] = [receipt.width * scale, receipt.height * scale];
  const frameHeight = hasLinesBelow ? HEIGHT_WITH_LINES_BELOW : STRIP_HEIGHT;
  const left = offsetFor(box.x + box.width / 2, width, frameWidth);
  const top = Math.max(frameHeight - height, STRIP_HEIGHT / 2 - (box.y + box.height / 2) * height);
  return (
    <View
      testID="amount-strip"
      accessible
      role="img"
      aria-label={
        hasLinesBelow ? 'The end of the receipt' : 'The line of the receipt that the amount is from'
      }
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height: frameHeight }]}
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
    marginBottom: 4,
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: palette.badge,
  },
}));
