import type { ReactElement } from 'react';

import { StatusLine } from '@/components/ui/status-line';
import { useOnline } from '@/hooks/app/use-online';
import { countOf } from '@/libs/rules/text';

/** Sign-in does not wait for the lists, and a traveller should know before going offline. */
export function ListsStatus({ count }: { count: number }): ReactElement | null {
  const isOnline = useOnline();
  if (count === 0) return null;
  const reason = `${countOf(count, 'list')} to go${isOnline ? '' : ', once you are online'}`;
  return (
    <StatusLine icon="download-cloud" colour="quietInk" status="Loading lists" reason={reason} />
  );
}
