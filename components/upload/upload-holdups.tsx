import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/app/use-online';
import type { Blocker } from '@/libs/rules/upload-gate';

type Props = { blocker: Blocker | null; onEdit: (expenseId: string) => void };

/** Says why Upload cannot start. The description and a draft say so in their own places. */
export function UploadHoldups({ blocker, onEdit }: Props): ReactElement | null {
  if (!useOnline()) {
    return <Notice tone="info" icon="wifi-off" message="You’re offline. Uploading has to wait." />;
  }
  if (!blocker || blocker.cause === 'draft' || blocker.cause === 'description') return null;
  const action =
    blocker.cause === 'expense'
      ? { label: 'Open expense', onPress: () => onEdit(blocker.expenseId) }
      : undefined;
  return <Notice tone="danger" message={blocker.message} action={action} />;
}
