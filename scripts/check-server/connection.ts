import { getAdapter, type AxiosAdapter } from 'axios';

import type { Answer } from '@/libs/ap/answers';
import { createApClient, type ApClient } from '@/libs/ap/client';
import type { Patience } from '@/libs/ap/deadlines';
import type { Endpoint } from '@/libs/ap/http';
import { downloadList, type ListDownload } from '@/libs/ap/list-download';
import type { Presence } from '@/libs/device/contracts';
import { MAX_LIST_BYTES, type ListName } from '@/libs/rules/lists';
import { Dispatcher } from '@/services/upload/dispatcher';

import { quoteWithout } from './quote';

/** What went over the wire, which the app's client keeps to itself. */
export type Exchange = {
  /** Undefined when no reply came. `errorCode` then says why. */
  status?: number;
  errorCode?: string;
  location: string;
  text: string;
  ms: number;
};
export type Tried<Value> = Answer<Value> & { exchange: Exchange };

const ALWAYS_THERE: Presence = {
  isInFront: () => true,
  isOnline: () => true,
  watch: () => () => undefined,
};

/** The app's own client and list download, with each exchange recorded. */
export class Connection {
  private token: string | undefined;
  private readonly secrets: string[];

  constructor(
    readonly serverUrl: string,
    password: string,
    private readonly patience?: Patience,
  ) {
    this.secrets = [password];
  }

  useToken(token: string): void {
    this.token = token;
    this.secrets.push(token);
  }

  readonly quote = (text: string): string => quoteWithout(this.secrets, text);

  /** Waits out a `Retry-After` as an upload does. */
  async call<Value>(
    send: (client: ApClient) => Promise<Answer<Value>>,
    token = this.token,
  ): Promise<Tried<Value>> {
    const { endpoint, exchange } = this.recorded(token);
    const client = createApClient({ ...endpoint, patience: this.patience });
    const dispatcher = new Dispatcher({
      presence: ALWAYS_THERE,
      controller: new AbortController(),
      probe: client.probe,
      onWait: () => undefined,
    });
    let answer!: Answer<Value>;
    await dispatcher.send(async () => (answer = await send(client)));
    dispatcher.close();
    return { ...answer, exchange };
  }

  async download(
    list: ListName,
    etag: string | null = null,
    token = this.token,
  ): Promise<{ body: ListDownload; exchange: Exchange }> {
    const { endpoint, exchange } = this.recorded(token);
    const { signal } = new AbortController();
    const silenceMs = this.patience?.baseMs;
    return { body: await downloadList(endpoint, list, { etag, signal, silenceMs }), exchange };
  }

  private recorded(token: string | undefined): { endpoint: Endpoint; exchange: Exchange } {
    const exchange: Exchange = { location: '', text: '', ms: 0 };
    const adapter: AxiosAdapter = async (request) => {
      const startedAt = performance.now();
      try {
        const reply = await getAdapter('http')({
          ...request,
          // A redirect is a finding. Following it could take the password to another host.
          maxRedirects: 0,
          maxContentLength: MAX_LIST_BYTES,
          // A proxy that the environment names could read plain HTTP.
          ...(this.serverUrl.startsWith('http:') && { proxy: false }),
        });
        const location = String(reply.headers.location ?? '');
        Object.assign(exchange, { status: reply.status, text: reply.data, location });
        return reply;
      } catch (error) {
        const errorCode = (error as NodeJS.ErrnoException).code;
        Object.assign(exchange, { status: undefined, errorCode, text: '' });
        throw error;
      } finally {
        exchange.ms = Math.round(performance.now() - startedAt);
      }
    };
    return { endpoint: { serverUrl: this.serverUrl, token, adapter }, exchange };
  }
}
