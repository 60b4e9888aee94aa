import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, ToolButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { DarkScreen, GUTTER, readableWidth } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TopBar } from '@/components/ui/top-bar';
import { useRoutedDraft } from '@/hooks/expense/use-draft';
import { useLeave, useLeaveWhen } from '@/hooks/navigation/use-leave';
import { useSubject } from '@/hooks/navigation/use-subject';
import {
  useReceiptActions,
  useReceiptErrors,
  type ReceiptActions,
} from '@/hooks/receipts/use-receipt-actions';
import { useReceiptImage } from '@/hooks/receipts/use-receipt-image';
import { canRemove, canRotate, type Receipt } from '@/libs/rules/model';
import { canRestoreWhole } from '@/libs/rules/photo';

import { ReceiptPhoto } from './receipt-photo';
import { Zoomable } from './zoomable';

export function ViewerScreen(): ReactElement {
  const subject = useSubject<{ id: string; number: string }>();
  const draft = useRoutedDraft();
  const receipts = draft?.receipts ?? [];
  const actions = useReceiptActions(subject.id);
  const errors = useReceiptErrors(subject.id);
  const leave = useLeave();
  const [wanted, setWanted] = useState(Number(subject.number) || 1);
  const number = Math.min(wanted, receipts.length);
  const receipt = receipts[number - 1];

  useLeaveWhen(draft?.receipts.length === 0);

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
          hasWhole={canRestoreWhole(receipt, draft?.photos ?? [])}
          error={errors.get(receipt.id)}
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
  hasWhole: boolean;
  error: string | undefined;
  onPrevious?: () => void;
  onNext?: () => void;
};

function Viewer({
  receipt,
  actions,
  hasWhole,
  error,
  onPrevious,
  onNext,
}: ViewerProps): ReactElement {
  const image = useReceiptImage(receipt);
  const isLost = image === 'missing' || image === 'damaged';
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
        {isLost && (
          <EmptyState
            icon="alert-circle"
            message={`This photo is ${image === 'missing' ? 'missing from' : 'damaged on'} this device.${isSent ? '' : ' Delete it and take it again.'}`}
          />
        )}
      </View>
      <View style={[readableWidth, styles.footer]}>
        <Notice tone="danger" message={error} />
        <View style={styles.pager}>
          {' '}
          <IconButton
            label="Previous"
            icon="chevron-left"
            disabled={!onPrevious}
            onPress={() => onPrevious?.()}
          />
          <Text variant="detail" colour="quietInk" centred style={styles.fill}>
            {isSent ? 'The server has this receipt.' : 'Pinch or double-tap to check the print'}
          </Text>
          <IconButton
            label="Next"
            icon="chevron-right"
            disabled={!onNext}
            onPress={() => onNext?.()}
          />
        </View>{' '}
        <View style={styles.tools}>
          {canRotate(receipt) && !isLost && (
            <ToolButton
              label="Rotate"
              icon="rotate-cw"
              colour="ink"
              onPress={() => actions.rotate(receipt)}
            />
          )}
          {hasWhole && (
            <ToolButton
              label="Whole photo"
              icon="maximize-2"
              colour="ink"
              onPress={() => actions.restoreWhole(receipt)}
            />
          )}
          {!isSent && (
            <ToolButton
              label="Delete"
              icon="trash-2"
              colour="danger"
              onPress={() => actions.remove(receipt)}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pager: { flexDirection: 'row', alignItems: 'center' },
  footer: { gap: 4, paddingHorizontal: GUTTER, paddingBottom: 8 },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});
