// Plays the web view and Expo's wrapper around it. The queue and the page's actions are the app's own.
import { readFileSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

import type { PageActions, PageJob, PageRole } from '@/libs/device/scanner-bridge';
import { startInWebView, type ScannerFiles, type ScannerView } from '@/libs/device/scanner-view';
import { asFailure } from '@/libs/scan/worker/failure';
import type { Engine, OnLost, ScannerFile } from '@/libs/scan/worker/protocol';

import type { Tab } from './engines';

export type Phone = {
  os: 'ios' | 'android';
  tab: Tab;
  /** The exported page. A copy with the web view's own script is written beside it. */
  page: string;
  files: Record<ScannerFile, string>;
  /** Runs in the page before anything else. */
  prelude?: string;
};

type Call = { uid: string; actionId: keyof PageActions; args: unknown[] };

const propsOf = ({ role, job, actions }: ScannerView): object => ({
  names: Object.keys(actions),
  props: { role, job },
});

const filesOf = ({ files }: Phone): ScannerFiles => ({
  locate: async (file) => files[file],
  async readBase64(path, position, length) {
    const file = await open(path);
    const { buffer, bytesRead } = await file
      .read(Buffer.alloc(length), 0, length, position)
      .finally(() => file.close());
    return buffer.toString('base64', 0, bytesRead);
  },
});

function writePage({ os, page, prelude = '' }: Phone, view: ScannerView): string {
  const injected = JSON.stringify({ EXPO_DOM_HOST_OS: os, initialProps: propsOf(view) });
  const script = `<script>${prelude}
    window.outbox = [];
    window.ReactNativeWebView = {
      postMessage: (message) => outbox.push(message),
      injectedObjectJson: () => ${JSON.stringify(injected)},
    };
    onerror = (data) => outbox.push(JSON.stringify({ type: 'uncaught', data }));
  </script>`;
  const path = join(dirname(page), 'in-web-view.html');
  writeFileSync(
    path,
    readFileSync(page, 'utf8').replace('<head>', () => `<head>${script}`),
  );
  return pathToFileURL(path).href;
}

export function startOnPhone<Work extends PageJob['task'], Result>(
  role: PageRole,
  phone: Phone,
  onLost: OnLost,
): Engine<string, Work, Result> {
  const { tab } = phone;
  let shown: ScannerView | null = null;

  const emit = (type: string, data: unknown): Promise<unknown> =>
    tab.evaluate(
      `dispatchEvent(new CustomEvent('$$dom_event', ${JSON.stringify({ detail: { type, data } })}))`,
    );

  async function act({ actions }: ScannerView, { uid, actionId, args }: Call): Promise<void> {
    const outcome = await Reflect.apply(actions[actionId], actions, args).then(
      (result: unknown) => ({ result }),
      ({ message }: Error) => ({ error: { message } }),
    );
    if (shown) await emit('$$native_action_result', { uid, actionId, ...outcome });
  }

  async function serve(first: ScannerView): Promise<void> {
    await tab.open(writePage(phone, first));
    for (let sent = first; shown; await sleep(10)) {
      if (sent !== shown) await emit('$$props', propsOf((sent = shown)));
      for (const message of (await tab.evaluate('return outbox.splice(0)')) as string[]) {
        const { type, data } = JSON.parse(message);
        if (type === 'uncaught') throw new Error(`The page threw: ${data}`);
        if (type === '$$dom_ready') await emit('$$props', propsOf(sent));
        if (type === '$$native_action') await act(sent, data);
      }
    }
  }

  function show(view: ScannerView | null): void {
    const isNew = !shown;
    shown = view;
    if (view && isNew) serve(view).catch((error) => onLost(asFailure(error)));
  }
  return startInWebView(role, filesOf(phone), show, onLost);
}
