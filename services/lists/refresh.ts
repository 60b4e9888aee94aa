import type { Database } from '@/db/database';
import { publishVersion, VersionLostError } from '@/db/list-versions';
import { findCurrentVersion, type ListVersion } from '@/db/lists';
import type { Endpoint } from '@/libs/ap/http';
import { downloadList } from '@/libs/ap/list-download';
import { logEvent, logFault } from '@/libs/log';
import type { ListName, RefreshOutcome } from '@/libs/rules/lists';

import { createPacer, type Step } from './pace';
import { sliceList } from './slices';
import { removeUnpublished, storeList, type ListTarget } from './store';
import { createTurns } from './turns';

type RefresherParts = { database: Database; digestOf: (text: string) => Promise<string> };

/** Rejects on a device fault, and with an `AbortError` once `signal` aborts. */
export type RefreshList = (
  session: Endpoint & { accountId: number },
  list: ListName,
  options?: { signal?: AbortSignal; isUrgent?: boolean },
) => Promise<RefreshOutcome>;

const CHARACTERS_PER_DIGEST = 100_000;
const REFUSALS: RefreshOutcome[] = ['malformed', 'wrapped', 'paged', 'tooLong', 'tooLarge'];

const findCached = ({ database, accountId, list }: ListTarget): Promise<ListVersion | undefined> =>
  database.read((tx) => findCurrentVersion(tx, accountId, list));

/** Make one for a database: it is what keeps each list to one writer. */
export function createListRefresher({ database, digestOf }: RefresherParts): RefreshList {
  const takeTurn = createTurns();
  const pacedBy = createPacer();

  async function digestInParts(text: string, step: Step): Promise<string> {
    let digest = '';
    for (let start = 0; start < text.length;) {
      // Cut at a comma, and so never inside a surrogate pair.
      const end = text.indexOf(',', start + CHARACTERS_PER_DIGEST) + 1 || text.length;
      const part = digest + text.slice(start, end);
      digest = await step(() => digestOf(part));
      start = end;
    }
    return digest;
  }

  async function update(
    endpoint: Endpoint,
    target: ListTarget,
    signal: AbortSignal,
  ): Promise<RefreshOutcome> {
    const { list, step } = target;
    const cached = await findCached(target);
    const keepCached = async (etag: string | null): Promise<RefreshOutcome> => {
      if (cached) await database.write((tx) => publishVersion(tx, { ...cached, etag }));
      return 'unchanged';
    };

    const cachedEtag = cached?.etag ?? null;
    const body = await downloadList(endpoint, list, { etag: cachedEtag, signal });
    if (body === 'unchanged') return keepCached(cachedEtag);
    if (typeof body === 'string') return body;

    const { text, etag, totalCount } = body;
    // The same first page may now be one of two.
    const digest = `${await digestInParts(text, step)}/${totalCount}`;
    if (cached?.digest === digest) return keepCached(etag);

    const sliced = await sliceList(text, step);
    if (typeof sliced === 'string') return sliced;
    if (totalCount > sliced.itemCount) return 'paged';
    await removeUnpublished(target);
    return storeList(target, sliced, { digest, etag });
  }

  return (session, list, { signal: callersSignal, isUrgent = false } = {}) => {
    const { accountId } = session;
    const request = {
      key: `${accountId} ${list}`,
      isUrgent: isUrgent || list === 'expense-classes',
      signal: callersSignal,
    };
    return takeTurn(request, async (signal) => {
      const target = { database, accountId, list, step: pacedBy(signal) };
      const attempt = async (): Promise<RefreshOutcome> => {
        const outcome = await update(session, target, signal);
        await removeUnpublished(target);
        // Removing the old version may be what meets a damaged page.
        const isCached = outcome === 'changed' || outcome === 'unchanged';
        if (isCached && !(await findCached(target))) throw new VersionLostError();
        return outcome;
      };
      const outcome = await attempt().catch((error: unknown) => {
        if (!(error instanceof VersionLostError)) throw error;
        logFault('lists.store', error);
        return attempt();
      });
      if (REFUSALS.includes(outcome)) logEvent('lists.refused', `${list}: ${outcome}`);
      return outcome;
    });
  };
}
