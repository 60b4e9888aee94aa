import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useRegion } from '@/hooks/app/use-region';
import { useListRefresh } from '@/hooks/lists/use-list-refresh';
import { useListVersion } from '@/hooks/lists/use-lists';
import { openSignIn } from '@/hooks/navigation/screens';
import { formatInstant } from '@/libs/rules/days';
import { troubleOf } from '@/libs/rules/list-words';
import type { ListName } from '@/libs/rules/lists';
import { countOf } from '@/libs/rules/text';

export function RefreshStatus({ list }: { list: ListName }): ReactElement {
  const region = useRegion();
  const state = useListRefresh(list);
  const version = useListVersion(list);
  const never = state === 'refreshing' ? 'Loading this list…' : 'Not refreshed yet';
  const words = [
    troubleOf(state, region),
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
