import { create, isAxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import type { ListName } from '@/libs/rules/lists';
import type { Expense, Receipt } from '@/libs/rules/model';
import { centsToDecimal } from '@/libs/rules/money';

import { interpretReply, readJson, type Answer, type Reply } from './answers';
import { createDeadlines, PATIENCE, type Patience } from './deadlines';
import { expenseReply, loginReply, receiptReply, reportReply } from './schemas';
import type { ExpenseRequest, LoginReply } from './schemas';

export type ApClient = {
  logIn(username: string, password: string): Promise<Answer<LoginReply>>;
  /** The list's JSON, unparsed: an unchanged list is never parsed at all. */
  fetchList(list: ListName): Promise<Answer<string>>;
  sendReport(reportId: string, tripDescription: string): Promise<Answer<string>>;
  sendExpense(serverDocId: string, expense: Expense): Promise<Answer<true>>;
  sendReceipt(
    expenseId: string,
    receipt: Receipt,
    file: Blob,
    onProgress: (fraction: number) => void,
  ): Promise<Answer<string>>;
};

export type ClientOptions = {
  serverUrl: string;
  token?: string;
  /** Ends every call under way, each as an unclear answer. */
  signal?: AbortSignal;
  /** Awaited when a call gets no reply, before that is reported. */
  onSilence?: () => Promise<void>;
  patience?: Patience;
  adapter?: AxiosAdapter;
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

export function createApClient(options: ClientOptions): ApClient {
  const { serverUrl, token, signal, adapter } = options;
  const startDeadline = createDeadlines(options.patience ?? PATIENCE);
  const http = create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    // Phones share one cookie jar between accounts.
    withCredentials: false,
    // They also cache on disk by URL alone, which would keep a password or another account's list.
    headers: { 'Cache-Control': 'no-cache, no-store' },
    responseType: 'text',
    validateStatus: null,
    adapter,
  });
  http.interceptors.request.use((request) => {
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });

  // axios's own timeout means different things on iOS and Android.
  async function call(request: AxiosRequestConfig, bytes = 0): Promise<Reply | null> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const liftDeadline = startDeadline(bytes, abort);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      const response = await http.request<string>({ ...request, signal: controller.signal });
      return { status: response.status, text: response.data };
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      await options.onSilence?.();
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

    async fetchList(list) {
      return interpretReply(await call({ url: `/${list}` }), ({ text }) => text);
    },

    async sendReport(reportId, tripDescription) {
      const reply = await call(upload('/expense-reports', reportId, { tripDescription }));
      return interpretReply(reply, ({ text }) => readJson(text, reportReply)?.serverDocId);
    },

    async sendExpense(serverDocId, expense) {
      const url = `/expense-reports/${encodeURIComponent(serverDocId)}/expenses`;
      const reply = await call(upload(url, expense.id, toExpenseRequest(expense)));
      return interpretReply(reply, ({ status, text }) =>
        status === 201 || (status === 200 && readJson(text, expenseReply)?.id === expense.id)
          ? true
          : undefined,
      );
    },

    async sendReceipt(expenseId, receipt, file, onProgress) {
      const form = new FormData();
      form.append('file', file);
      const reply = await call(
        {
          ...upload(`/expenses/${expenseId}/receipts`, receipt.id, form),
          onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
        },
        receipt.sizeBytes,
      );
      return interpretReply(reply, ({ text }) => readJson(text, receiptReply)?.remoteKey);
    },
  };
}
