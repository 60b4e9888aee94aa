import { randomUUID } from 'node:crypto';

import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import * as z from 'zod';

import { expenseRequest, loginRequest, reportRequest } from '@/libs/ap/schemas';
import { MAX_RECEIPT_BYTES } from '@/libs/rules/limits';

import { counted } from './bodies';
import { demoCompany, type Company } from './company';
import { play } from './effects';
import { Faults, type CallName } from './faults';
import { USUAL_HABITS, type Habits } from './habits';
import { Ledger } from './ledger';
import { listReply } from './list-reply';
import { refuse } from './refuse';
import { takeExpense } from './take-expense';

const TOKEN_LIFE_MS = 8 * 60 * 60 * 1000;
const USUAL_PROXY_LIMIT_BYTES = 1024 * 1024;

export type Call = {
  call: CallName;
  /** An expense's id, for its own call and its receipts'; or a list's path. */
  id: string;
  /** Null until it is answered, and for good if it never is. */
  status: number | null;
  /** How much of a list's body has left so far. */
  bodyBytes: number;
};

/** Everything that the stand-in knows. A test may change any of it between calls. */
export type StandInState = Habits & {
  company: Company;
  ledger: Ledger;
  faults: Faults;
  sessions: Map<string, { userId: string; expiresAt: number }>;
  closedDocuments: Set<string>;
  /** The last reason for each expense id that was refused. */
  refusals: Map<string, string>;
  calls: Call[];
};

export const createState = (folder: string): StandInState => ({
  ...USUAL_HABITS,
  company: demoCompany(),
  ledger: new Ledger(folder),
  faults: new Faults(),
  sessions: new Map(),
  closedDocuments: new Set(),
  refusals: new Map(),
  calls: [],
});

async function readBody<Body>(context: Context, schema: z.ZodType<Body>): Promise<Body> {
  const parsed = schema.safeParse(await context.req.json().catch(() => null));
  return parsed.success ? parsed.data : refuse(422, z.prettifyError(parsed.error));
}

export function createApi(state: StandInState): Hono {
  const { ledger } = state;

  const as =
    (call: CallName, idOf?: (context: Context) => unknown): MiddlewareHandler =>
    async (context, next) => {
      const id = String((await idOf?.(context)) ?? '');
      const record: Call = { call, id, status: null, bodyBytes: 0 };
      state.calls.push(record);
      const reply = await play(state.faults, state.faults.take(call, id), context, next);
      record.status = reply?.status ?? null;
      const sent =
        reply && call === 'list' ? counted(reply, (bytes) => (record.bodyBytes += bytes)) : reply;
      // Hono copies the headers of the reply that it holds over those of the next.
      context.res.headers.delete('Content-Length');
      context.res = sent ?? RESPONSE_ALREADY_SENT;
    };
  const asList = as('list', ({ req }) => req.path);
  const asExpense = as('expense', async ({ req }) => (await req.json().catch(() => null))?.id);
  const asReceipt = as('receipt', ({ req }) => req.param('id'));

  function userOf({ req, redirect }: Context): string {
    const session = state.sessions.get(req.header('Authorization')?.replace(/^Bearer /, '') ?? '');
    if (session && session.expiresAt > Date.now()) return session.userId;
    if (state.takesBadTokens) return state.company.users[0]?.userId ?? '';
    if (state.redirectsBadTokens)
      throw new HTTPException(302, { res: redirect('/portal/sign-in') });
    return refuse(401, 'sign in');
  }
  const isOwnDocument = (userId: string, wanted: string | undefined): boolean =>
    ledger.documents.some((each) => each.serverDocId === wanted && each.userId === userId);
  const keyOf = ({ req }: Context): string | undefined =>
    state.ignoresIdempotencyKey ? undefined : req.header('Idempotency-Key');
  const list =
    (read: (context: Context) => unknown[] | undefined) =>
    (context: Context): Response => {
      userOf(context);
      return listReply(read(context) ?? [], context.req, state);
    };

  return new Hono()
    .post('/login', as('login'), async (context) => {
      const { username, password } = await readBody(context, loginRequest);
      const user = state.company.users.find((each) => each.username === username.toLowerCase());
      if (user?.password !== password) return refuse(401, 'wrong username or password');
      const token = randomUUID();
      const expiresAt = Date.now() + TOKEN_LIFE_MS;
      state.sessions.set(token, { userId: user.userId, expiresAt });
      const { baseCurrency } = state.company;
      return context.json({
        userId: state.changesUserIds ? randomUUID() : user.userId,
        token,
        expiresAt: new Date(expiresAt),
        baseCurrency,
      });
    })
    .get(
      '/expense-classes',
      asList,
      list(() => state.company.classes),
    )
    .get(
      '/cards',
      asList,
      list(() => state.company.cards),
    )
    .get(
      '/customers',
      asList,
      list(() => state.company.customers),
    )
    .get(
      '/lookups/:element',
      asList,
      list(({ req }) => state.company.lookups[req.param('element') ?? '']),
    )

    .post('/expense-reports', as('report'), async (context) => {
      const userId = userOf(context);
      const { tripDescription } = await readBody(context, reportRequest);
      const key = keyOf(context);
      const { serverDocId } =
        ledger.documents.find((each) => key && each.key === key && each.userId === userId) ??
        ledger.addDocument({ userId, tripDescription, key });
      return context.json({ serverDocId }, 201);
    })

    .post('/expense-reports/:serverDocId/expenses', asExpense, async (context) => {
      const serverDocId = context.req.param('serverDocId');
      if (!isOwnDocument(userOf(context), serverDocId)) refuse(404, 'there is no such document');
      const expense = await readBody(context, expenseRequest);
      const row = await takeExpense(state, { ...expense, serverDocId });
      return state.answersExpensesWith204
        ? context.body(null, 204)
        : context.json({ id: state.answersWithOwnIds ? row : expense.id }, 201);
    })

    .post('/expenses/:id/receipts', asReceipt, async (context) => {
      const expenseId = context.req.param('id');
      const serverDocId = ledger.expenses.find(({ id }) => id === expenseId)?.serverDocId;
      if (!isOwnDocument(userOf(context), serverDocId)) refuse(404, 'there is no such expense');
      if (state.refusesLateReceipts && ledger.expenses.at(-1)?.id !== expenseId) {
        refuse(422, 'this expense takes no more receipts');
      }

      const form = await context.req.formData().catch(() => new FormData());
      const file = form.get('file');
      if (!(file instanceof File) || file.type !== 'image/jpeg' || [...form.keys()].length > 1) {
        return refuse(422, 'send one JPEG, as the part "file"');
      }
      if (file.size > MAX_RECEIPT_BYTES) refuse(422, 'the photo is over 2 MB');
      if (state.refusesLargeReceipts && file.size > USUAL_PROXY_LIMIT_BYTES)
        refuse(413, 'too large');
      const jpeg = new Uint8Array(await file.arrayBuffer());
      const key = keyOf(context);
      const { remoteKey } =
        ledger.receipts.find((each) => key && each.key === key && each.expenseId === expenseId) ??
        ledger.addReceipt({ expenseId, fileName: file.name, key }, jpeg);
      return context.json({ remoteKey }, 201);
    });
}
