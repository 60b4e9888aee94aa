import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { openFoundPhotos } from '@/hooks/navigation/screens';
import { useLeave, useLeaveWhen } from '@/hooks/navigation/use-leave';
import { useRemoveStray, useStrays } from '@/hooks/receipts/use-found-photos';
import { countOf } from '@/libs/rules/text';

import { PhotoList } from './photo-list';

export function FoundPhotosScreen(): ReactElement {
  const strays = useStrays();
  const { remove, error } = useRemoveStray();
  useLeaveWhen(strays?.length === 0);
  return (
    <Screen isSheet>
      <PhotoList
        fileNames={strays ?? []}
        explanation="No expense on this device has these photos. Share each one to keep it. Before you enter an expense again, check that your company does not have it."
        failure={error}
        onClose={useLeave()}
        onDelete={remove}
      />
    </Screen>
  );
}

export function FoundPhotosNotice(): ReactElement | null {
  const count = useStrays()?.length;
  if (!count) return null;
  return (
    <Notice
      tone="caution"
      message={`Found ${countOf(count, 'receipt photo')} without an expense. Expenses that were saved on this device may have been lost, but their photos are kept.`}
      action={{ label: 'Show photos', onPress: openFoundPhotos }}
    />
  );
}
