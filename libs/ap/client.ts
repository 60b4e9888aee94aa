import { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { logEvent, logFault } from '@/libs/log';
import type { Expense, Receipt } from '@/libs/rules/model';
import { centsToDecimal } from '@/libs/rules/money';

import { interpretReply, readRetryAfter, type Answer, type Reply } from './answers';
import { createDeadlines, PATIENCE, type Patience } from './deadlines';
import { createHttp, type Endpoint } from './http';
import { readJson } from './json';
import { expenseReply, loginReply, receiptReply, reportReply } from './schemas';
import type { ExpenseRequest, LoginReply } from './schemas';
import { isMarkup, showsFailure } from './server-words';

export type ApClient = {
  logIn(username: string, password: string): Promise<Answer<LoginReply>>;
  /** A cheap read, to learn whether the server is there. */
  probe(): Promise<Answer<true>>;
  sendReport(reportId: string, tripDescription: string): Promise<Answer<string>>;
  sendExpense(serverDocId: string, expense: Expense): Promise<Answer<true>>;
  sendReceipt(
    expenseId: string,
    receipt: Receipt,
    file: Blob,
    onProgress: (fraction: number) => void,
  ): Promise<Answer<string>>;
};

export type ClientOptions = Endpoint & {
  /** Ends every call under way, each as an unclear answer. */
  signal?: AbortSignal;
  patience?: Patience;
};

export const toExpenseRequest = (expense: Expense): ExpenseRequest => ({
  id: expense.id,
  type: expense.type,
  date: expense.date,
  classId: expense.classId,
  amount: centsToDecimal(expense.amountCents),
  currency: expense.currency,
  quantity: expense.quantity,
  rate: expense.rate,
  note: expense.note,
  cardId: expense.cardId,
  customerId: expense.customerId,
  glValues: expense.glValues,
});

/** A phone's `URL` leaves a host such as bücher.de as it is, while its replies name it in Punycode. */
const isSameAddress = (answering: URL, asked: URL): boolean =>
  answering.pathname + answering.search === asked.pathname &&
  (answering.origin === asked.origin || /[^!-~]|%/.test(asked.host));

/** Phones and browsers follow redirects unasked, and only the reply's address tells. */
function replyOf({ status, data, headers, request }: AxiosResponse<string>, asked: string): Reply {
  const header = (name: string): string => String(headers[name] ?? '');
  const answering: string = request?.responseURL || request?.res?.responseUrl || asked;
  return {
    status,
    text: data,
    contentType: header('content-type'),
    waitMs: readRetryAfter(header('retry-after'), header('date')),
    wasRedirected: !isSameAddress(new URL(answering), new URL(asked)),
  };
}

function provesExpense({ status, text, wasRedirected }: Reply, expenseId: string): boolean {
  if (status === 201) return true;
  if (status === 204) return !wasRedirected;
  const body = status === 200 ? readJson(text, expenseReply.loose()) : undefined;
  if (!body || showsFailure(body)) return false;
  return !wasRedirected || body.id.toLowerCase() === expenseId;
}

export function createApClient(options: ClientOptions): ApClient {
  const { serverUrl, signal, patience = PATIENCE } = options;
  const http = createHttp(options);
  const sharedDeadline = createDeadlines(patience);
  // The receipts under way buy a probe no time: it must tell soon that they are going nowhere.
  const probeDeadline = createDeadlines({ ...patience, baseMs: patience.baseMs / 2 });

  // axios's own timeout means different things on iOS and Android.
  async function call(
    request: AxiosRequestConfig,
    bytes = 0,
    startDeadline = sharedDeadline,
  ): Promise<Reply | null> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const liftDeadline = startDeadline(bytes, abort);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      const response = await http.request<string>({ ...request, signal: controller.signal });
      return replyOf(response, serverUrl + request.url);
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (!controller.signal.aborted) logFault('ap.call', error);
      else if (!signal?.aborted) logEvent('ap.call', 'no reply in time');
      return null;
    } finally {
      liftDeadline();
      signal?.removeEventListener('abort', abort);
    }
  }

  const upload = (url: string, key: string, data: unknown): AxiosRequestConfig => ({
    method: 'POST',
    url,
    data,
    headers: { 'Idempotency-Key': key },
  });

  return {
    async logIn(username, password) {
      const reply = await call({ method: 'POST', url: '/login', data: { username, password } });
      return interpretReply(reply, ({ text }) => readJson(text, loginReply));
    },

    async probe() {
      const read = (url: string): Promise<Reply | null> => call({ url }, 0, probeDeadline);
      const cards = await read('/cards');
      // One list that the server cannot make must not keep every retry from starting.
      const isListBroken = cards && (cards.status === 500 || cards.status === 501);
      const reply = isListBroken ? await read('/expense-classes') : cards;
      return interpretReply(reply, ({ text }) => (isMarkup(text) ? undefined : true));
    },

    async sendReport(reportId, tripDescription) {
      const reply = await call(upload('/expense-reports', reportId, { tripDescription }));
      return interpretReply(reply, ({ text }) => readJson(text, reportReply)?.serverDocId);
    },

    async sendExpense(serverDocId, expense) {
      const url = `/expense-reports/${encodeURIComponent(serverDocId)}/expenses`;
      const reply = await call(upload(url, expense.id, toExpenseRequest(expense)));
      return interpretReply(reply, (stored) => provesExpense(stored, expense.id) || undefined);
    },

    async sendReceipt(expenseId, receipt, file, onProgress) {
      const form = new FormData();
      form.append('file', file);
      const reply = await call(
        {
          ...upload(`/expenses/${expenseId}/receipts`, receipt.id, form),
          // Android can count the bytes twice.
          onUploadProgress: ({ progress }) => onProgress(Math.min(1, progress ?? 0)),
        },
        receipt.sizeBytes,
      );
      return interpretReply(reply, ({ status, text }) =>
        status === 201 && text.trim() === '' ? receipt.id : readJson(text, receiptReply)?.remoteKey,
      );
    },
  };
}
