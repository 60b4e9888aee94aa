import { useQuery, useQueryClient } from '@tanstack/react-query';
import { use } from 'react';
import { Platform } from 'react-native';
import { toast } from 'sonner-native';

import { keys } from '@/hooks/app/query-keys';
import { useAction } from '@/hooks/app/use-action';
import { useRegion } from '@/hooks/app/use-region';
import { RunningContext, useApp } from '@/hooks/app/use-workspace';
import { refreshStateOf } from '@/hooks/lists/use-list-refresh';
import { useSubject } from '@/hooks/navigation/use-subject';
import { appName, appVersion, presetServerUrl } from '@/libs/device/build';
import { shareText } from '@/libs/device/share';
import { readLog } from '@/libs/log';
import { formatInstant } from '@/libs/rules/days';
import { titleOfList, troubleOf } from '@/libs/rules/list-words';
import { formatDecimal } from '@/libs/rules/region';
import { viewDiagnostics, type ListState } from '@/services/diagnostics';

export type Fact = [label: string, value: string];

export type Help = {
  about: Fact[];
  lists: Fact[];
  /** Exactly what `share` hands over. */
  diagnostics: string;
  failure: string | null;
  share: () => void;
};

const LOOK_AGAIN_MS = 2_000;

export function useHelp(): Help {
  const app = useApp();
  const token = use(RunningContext)?.workspace?.token;
  const queries = useQueryClient();
  const region = useRegion();
  const { triedUrl } = useSubject<{ triedUrl?: string }>();
  const { run, error } = useAction();
  const { data } = useQuery({
    queryKey: keys.diagnostics,
    queryFn: async () => ({ ...(await viewDiagnostics(app)), log: readLog(), at: Date.now() }),
    gcTime: 0,
    refetchInterval: LOOK_AGAIN_MS,
  });

  function describe({ list, refreshedAt, count, skippedCount }: ListState): Fact {
    const query =
      token === undefined ? undefined : queries.getQueryState(keys.refresh(token, list));
    const words = [
      query && troubleOf(refreshStateOf(query), region),
      refreshedAt === null
        ? 'Not loaded'
        : `${formatDecimal(count, region)} as of ${formatInstant(refreshedAt, region)}`,
      skippedCount > 0 && `${skippedCount} left out`,
    ];
    return [titleOfList(list), words.filter(Boolean).join('. ')];
  }

  const { account, lists = [], log = '' } = data ?? {};
  const serverUrl = account?.serverUrl ?? presetServerUrl;
  const about: Fact[] = [
    [
      'Version',
      `${appVersion} (${[Platform.OS, Platform.OS !== 'web' && Platform.Version].filter(Boolean).join(' ')})`,
    ],
    ['Server', serverUrl ?? 'None yet'],
    [
      'Account',
      account ? account.username + (token === undefined ? ', signed out' : '') : 'None yet',
    ],
  ];
  if (triedUrl && triedUrl !== serverUrl) about.push(['Signing in to', triedUrl]);
  const listFacts = lists.map(describe);
  const title = `${appName} diagnostics`;
  const facts = [...about, ...listFacts].map((fact) => fact.join(': '));
  const diagnostics = [title, ...facts, '', log || 'The log is empty.'].join('\n');
  return {
    about,
    lists: listFacts,
    diagnostics,
    failure: error,
    share: () =>
      run({ stage: 'help.share', failure: 'The diagnostics were not shared.' }, async () => {
        if ((await shareText(title, diagnostics)) === 'copied') toast.success('Diagnostics copied');
      }),
  };
}
