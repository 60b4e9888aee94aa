import { isAxiosError, type AxiosProgressEvent, type AxiosResponse } from 'axios';

import { logEvent, logFault } from '@/libs/log';
import { MAX_LIST_BYTES, type ListName } from '@/libs/rules/lists';

import { createHttp, type Endpoint } from './http';

export type ListBody = {
  text: string;
  etag: string | null;
  /** How many items the server says that it has, or 0. */
  totalCount: number;
};
export type ListDownload =
  ListBody | 'unchanged' | 'signInNeeded' | 'unreachable' | 'paged' | 'tooLarge';
type DownloadOptions = { etag: string | null; signal: AbortSignal; silenceMs?: number };

const LONGEST_SILENCE_MS = 30_000;
const NEXT_PAGE_LINK = /;\s*rel\s*=\s*"?[\w\s]*\bnext\b/i;

function readReply(list: ListName, reply: AxiosResponse<string>, sentEtag: boolean): ListDownload {
  const { status, data: text } = reply;
  const header = (name: string): string => String(reply.headers[name] ?? '');
  if (status === 401) return 'signInNeeded';
  if (status >= 300 && !(status === 304 && sentEtag)) {
    logEvent('lists.download', `${list}: status ${status}`);
    return 'unreachable';
  }
  if (NEXT_PAGE_LINK.test(header('link'))) return 'paged';
  if (status === 304) return 'unchanged';
  if (text.length > MAX_LIST_BYTES) return 'tooLarge';
  const total = header('x-total-count') || header('content-range').split('/')[1];
  return { text, etag: header('etag') || null, totalCount: Number(total) || 0 };
}

/**
 * Reports how much has come. axios passes on three events a second, too few to cut off a fast link,
 * and Android's events count no bytes, so an XHR is listened to directly and its text is measured.
 */
function watchSize(onSize: (size: number) => void): (progress: AxiosProgressEvent) => void {
  let xhr: XMLHttpRequest | undefined;
  const measure = ({ loaded, total = 0 }: { loaded: number; total?: number }): void =>
    onSize(Math.max(loaded, total, xhr?.responseText.length ?? 0));
  return (progress) => {
    if (xhr) return;
    xhr = progress.event?.target ?? undefined;
    xhr?.addEventListener('progress', measure);
    measure(progress);
  };
}

/** The list's JSON, unparsed. Rejects when `signal` aborts. */
export async function downloadList(
  endpoint: Endpoint,
  list: ListName,
  { etag, signal, silenceMs = LONGEST_SILENCE_MS }: DownloadOptions,
): Promise<ListDownload> {
  const call = new AbortController();
  const hangUp = (): void => call.abort();
  let isTooLarge = false;
  let isOver = false;
  let silence = setTimeout(hangUp, silenceMs);
  signal.addEventListener('abort', hangUp);
  if (signal.aborted) hangUp();

  try {
    const reply = await createHttp(endpoint).get<string>(`/${list}`, {
      // Not `no-cache`, which makes Express answer in full whatever the ETag.
      headers: { 'Cache-Control': 'no-store, max-age=0', 'If-None-Match': etag },
      signal: call.signal,
      // Only Node's adapter heeds this. Its progress events count compressed bytes.
      maxContentLength: MAX_LIST_BYTES,
      onDownloadProgress: watchSize((size) => {
        if (isOver) return;
        clearTimeout(silence);
        silence = setTimeout(hangUp, silenceMs);
        isTooLarge ||= size > MAX_LIST_BYTES;
        if (isTooLarge) hangUp();
      }),
    });
    return readReply(list, reply, etag !== null);
  } catch (error) {
    if (signal.aborted || !isAxiosError(error)) throw error;
    if (isTooLarge || error.message.startsWith('maxContentLength')) return 'tooLarge';
    if (call.signal.aborted) logEvent('lists.download', `${list}: the server fell silent`);
    else logFault(`lists.download ${list}`, error);
    return 'unreachable';
  } finally {
    isOver = true;
    clearTimeout(silence);
    signal.removeEventListener('abort', hangUp);
  }
}
