import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useReceiptImage, type ReceiptImage } from '@/hooks/receipts/use-receipt-image';
import { themedStyles, type Colour } from '@/hooks/ui/use-palette';
import type { Receipt } from '@/libs/rules/model';

import { ReceiptPhoto } from './receipt-photo';

type Props = { receipt: Receipt; number: number; isHardToRead: boolean; onPress: () => void };

function stateOf({ receipt, isHardToRead }: Props, image: ReceiptImage): [string, Colour] | [] {
  if (receipt.remoteKey !== null) return ['Sent', 'good'];
  if (image === 'missing') return ['Missing', 'danger'];
  if (image === 'damaged') return ['Damaged', 'danger'];
  return isHardToRead ? ['Hard to read', 'caution'] : [];
}

export function Thumbnail(props: Props): ReactElement {
  const styles = useStyles();
  const image = useReceiptImage(props.receipt);
  const [state, colour] = stateOf(props, image);
  return (
    <View testID="thumbnail" style={styles.thumbnail}>
      <Touchable
        aria-label={`Receipt ${props.number}`}
        onPress={props.onPress}
        style={StyleSheet.absoluteFill}
      >
        {typeof image === 'object' && <ReceiptPhoto uri={image.uri} fit="cover" />}
      </Touchable>
      {/* Outside the button, whose label would hide it from a screen reader. */}
      {state && (
        <View style={styles.overlay}>
          {colour === 'danger' && <Icon name="alert-circle" colour="danger" />}
          <Text
            variant="caption"
            colour={colour}
            centred
            maxFontSizeMultiplier={1.2}
            style={styles.state}
          >
            {state}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  thumbnail: {
    width: 68,
    minHeight: 84,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.input,
  },
  overlay: { alignItems: 'center', gap: 12, pointerEvents: 'none' },
  state: { alignSelf: 'stretch', paddingVertical: 3, backgroundColor: palette.input },
}));
