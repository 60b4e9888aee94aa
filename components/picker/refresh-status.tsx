import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useRegion } from '@/hooks/app/use-region';
import { useListRefresh, type RefreshState } from '@/hooks/lists/use-list-refresh';
import { useListVersion } from '@/hooks/lists/use-lists';
import { openSignIn } from '@/hooks/navigation/screens';
import { formatInstant } from '@/libs/rules/days';
import { MAX_LIST_VALUES } from '@/libs/rules/limits';
import { MAX_LIST_BYTES, type ListName } from '@/libs/rules/lists';
import { formatDecimal, type Region } from '@/libs/rules/region';
import { countOf } from '@/libs/rules/text';

const troublesIn = (region: Region): Partial<Record<RefreshState, string>> => ({
  offline: 'Offline',
  signInNeeded: 'Session expired',
  unreachable: 'The server did not send this list',
  malformed: 'The server’s list could not be read',
  wrapped: 'The server wraps this list in an object, and must send it bare. Tell your AP team',
  paged: 'The server sends this list in pages, and must send it whole. Tell your AP team',
  tooLong: `The server’s list is over the limit of ${formatDecimal(MAX_LIST_VALUES, region)} values`,
  tooLarge: `The server’s list is over the limit of ${MAX_LIST_BYTES / 1e6} MB`,
  notStored: 'The new list could not be stored on this device',
});

export function RefreshStatus({ list }: { list: ListName }): ReactElement {
  const region = useRegion();
  const state = useListRefresh(list);
  const version = useListVersion(list);
  const never = state === 'refreshing' ? 'Loading this list…' : 'Not refreshed yet';
  const words = [
    troublesIn(region)[state],
    version?.refreshedAt ? `Last refreshed ${formatInstant(version.refreshedAt, region)}` : never,
    version?.skippedCount &&
      `Left out: ${countOf(version.skippedCount, 'value')} that could not be read`,
  ];
  return (
    <>
      <Text variant="detail" colour="quietInk">
        {version === undefined ? ' ' : words.filter(Boolean).join('. ')}
      </Text>
      {state === 'signInNeeded' && (
        <Button label="Sign in to refresh" look="tinted" onPress={openSignIn} />
      )}
    </>
  );
}
