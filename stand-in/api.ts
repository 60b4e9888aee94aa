import { randomUUID } from 'node:crypto';

import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import * as z from 'zod';

import { expenseRequest, loginRequest, reportRequest } from '@/libs/ap/schemas';
import { MAX_RECEIPT_BYTES } from '@/libs/rules/limits';

import { demoCompany, type Company } from './company';
import { Faults, type CallName } from './faults';
import { reasonToRefuse } from './judge';
import { Ledger } from './ledger';

const TOKEN_LIFE_MS = 8 * 60 * 60 * 1000;

/** Everything that the stand-in knows. A test may change any of it between calls. */
export type StandInState = {
  company: Company;
  ledger: Ledger;
  faults: Faults;
  sessions: Map<string, { userId: string; expiresAt: number }>;
  closedDocuments: Set<string>;
  ignoresIdempotencyKey: boolean;
  calls: { call: CallName; id: string }[];
};

export const createState = (folder: string): StandInState => ({
  company: demoCompany(),
  ledger: new Ledger(folder),
  faults: new Faults(),
  sessions: new Map(),
  closedDocuments: new Set(),
  ignoresIdempotencyKey: false,
  calls: [],
});

function refuse(status: 401 | 404 | 422, reason: string): never {
  throw new HTTPException(status, { res: Response.json({ reason }, { status }) });
}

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
      state.calls.push({ call, id });
      return state.faults.apply(call, id, context, next);
    };
  const asList = as('list', ({ req }) => req.path);
  const asExpense = as('expense', async ({ req }) => (await req.json().catch(() => null))?.id);
  const asReceipt = as('receipt', ({ req }) => req.param('id'));

  function userOf({ req }: Context): string {
    const session = state.sessions.get(req.header('Authorization')?.replace(/^Bearer /, '') ?? '');
    return session && session.expiresAt > Date.now() ? session.userId : refuse(401, 'sign in');
  }
  const isOwnDocument = (userId: string, wanted: string | undefined): boolean =>
    ledger.documents.some((each) => each.serverDocId === wanted && each.userId === userId);
  const keyOf = ({ req }: Context): string | undefined =>
    state.ignoresIdempotencyKey ? undefined : req.header('Idempotency-Key');
  const list =
    (read: (context: Context) => unknown[] | undefined) =>
    (context: Context): Response => {
      userOf(context);
      return context.json(read(context) ?? []);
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
        userId: user.userId,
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
      // A stored id is answered before any rule: a 422 tells the app that it was never stored.
      if (!ledger.expenses.some(({ id }) => id === expense.id)) {
        const reason = state.closedDocuments.has(serverDocId)
          ? 'the document is closed'
          : reasonToRefuse(expense, state.company);
        if (reason) refuse(422, reason);
        ledger.addExpense({ ...expense, serverDocId });
      }
      return context.json({ id: expense.id }, 201);
    })

    .post('/expenses/:id/receipts', asReceipt, async (context) => {
      const expenseId = context.req.param('id');
      const serverDocId = ledger.expenses.find(({ id }) => id === expenseId)?.serverDocId;
      if (!isOwnDocument(userOf(context), serverDocId)) refuse(404, 'there is no such expense');

      const form = await context.req.formData().catch(() => new FormData());
      const file = form.get('file');
      if (!(file instanceof File) || file.type !== 'image/jpeg' || [...form.keys()].length > 1) {
        return refuse(422, 'send one JPEG, as the part "file"');
      }
      if (file.size > MAX_RECEIPT_BYTES) refuse(422, 'the photo is over 2 MB');
      const jpeg = new Uint8Array(await file.arrayBuffer());
      const key = keyOf(context);
      const { remoteKey } =
        ledger.receipts.find((each) => key && each.key === key && each.expenseId === expenseId) ??
        ledger.addReceipt({ expenseId, fileName: file.name, key }, jpeg);
      return context.json({ remoteKey }, 201);
    });
}
