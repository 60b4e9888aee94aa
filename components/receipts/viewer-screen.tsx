import { useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { DarkScreen, GUTTER, readableWidth } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TopBar } from '@/components/ui/top-bar';
import { useDraft } from '@/hooks/use-draft';
import { useLeave, useLeaveWhen } from '@/hooks/use-leave';
import { useReceiptActions, type ReceiptActions } from '@/hooks/use-receipt-actions';
import { useReceiptImage } from '@/hooks/use-receipt-image';
import { canRemove, canRotate, type Receipt } from '@/libs/rules/model';

import { ReceiptPhoto } from './receipt-photo';
import { Zoomable } from './zoomable';

export function ViewerScreen(): ReactElement {
  const receipts = useDraft()?.receipts ?? [];
  const actions = useReceiptActions();
  const leave = useLeave();
  const [wanted, setWanted] = useState(Number(useLocalSearchParams().number) || 1);
  const number = Math.min(wanted, receipts.length);
  const receipt = receipts[number - 1];

  // Leaving in mid-rotation would let the expense be saved without it.
  usePreventRemove(actions.isBusy && receipt !== undefined, () => undefined);
  useLeaveWhen(receipt === undefined);

  return (
    <DarkScreen>
      <TopBar
        title={receipt ? `Receipt ${number} of ${receipts.length}` : 'Receipt'}
        left={<IconButton label="Close" icon="x" onPress={leave} />}
      />
      {receipt && (
        <Viewer
          receipt={receipt}
          actions={actions}
          onPrevious={number > 1 ? () => setWanted(number - 1) : undefined}
          onNext={number < receipts.length ? () => setWanted(number + 1) : undefined}
        />
      )}
    </DarkScreen>
  );
}

type ViewerProps = {
  receipt: Receipt;
  actions: ReceiptActions;
  onPrevious?: () => void;
  onNext?: () => void;
};

function Viewer({ receipt, actions, onPrevious, onNext }: ViewerProps): ReactElement {
  const image = useReceiptImage(receipt);
  const isSent = !canRemove(receipt);
  return (
    <>
      <View style={styles.fill}>
        {typeof image === 'object' && (
          <Zoomable
            key={receipt.id}
            content={receipt}
            onSwipe={(direction) => (direction === 'left' ? onNext : onPrevious)?.()}
          >
            <ReceiptPhoto uri={image.uri} fit="contain" />
          </Zoomable>
        )}
        {image === 'missing' && (
          <EmptyState
            icon="alert-circle"
            message={`This photo is missing from this device.${isSent ? '' : ' Delete it and take it again.'}`}
          />
        )}
      </View>
      <View style={[readableWidth, styles.footer]}>
        <Notice tone="danger" message={actions.error} />
        <Text variant="detail" colour="quietInk" centred>
          {isSent ? 'The server has this receipt.' : 'Pinch or double-tap to check the print'}
        </Text>
        <View style={styles.tools}>
          <IconButton
            label="Previous"
            icon="chevron-left"
            disabled={!onPrevious}
            onPress={() => onPrevious?.()}
          />
          {canRotate(receipt) && image !== 'missing' && (
            <IconButton label="Rotate" icon="rotate-cw" onPress={() => actions.rotate(receipt)} />
          )}
          {!isSent && (
            <IconButton
              label="Delete"
              icon="trash-2"
              colour="danger"
              onPress={() => actions.remove(receipt)}
            />
          )}
          <IconButton
            label="Next"
            icon="chevron-right"
            disabled={!onNext}
            onPress={() => onNext?.()}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
  tools: { flexDirection: 'row', justifyContent: 'space-between' },
});
