import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useListRefresh, type RefreshState } from '@/hooks/use-list-refresh';
import { useRefreshedAt } from '@/hooks/use-lists';
import { formatInstant } from '@/libs/rules/days';
import { MAX_LIST_VALUES } from '@/libs/rules/limits';
import type { ListName } from '@/libs/rules/lists';
import { groupThousands } from '@/libs/rules/text';

const TROUBLES: Partial<Record<RefreshState, string>> = {
  offline: 'Offline',
  signInNeeded: 'Session expired',
  unreachable: 'The server did not send this list',
  malformed: 'The server’s list could not be read',
  tooLong: `The server’s list is over the limit of ${groupThousands(MAX_LIST_VALUES)} values`,
  notStored: 'The new list could not be stored on this device',
};

export function RefreshStatus({ list }: { list: ListName }): ReactElement {
  const state = useListRefresh(list);
  const refreshedAt = useRefreshedAt(list);
  const age = refreshedAt ? `Last refreshed ${formatInstant(refreshedAt)}` : 'Not refreshed yet';
  const words = [TROUBLES[state], age].filter(Boolean).join('. ');
  return (
    <>
      <Text variant="detail" colour="quietInk">
        {refreshedAt === undefined ? ' ' : words}
      </Text>
      {state === 'signInNeeded' && (
        <Button
          label="Sign in to refresh"
          look="tinted"
          onPress={() => router.navigate('/sign-in')}
        />
      )}
    </>
  );
}
