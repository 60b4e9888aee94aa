import { createHash, randomUUID } from 'node:crypto';
import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import { recordSignIn } from '@/db/accounts';
import { openDatabase, type Database, type Tx } from '@/db/database';
import { readPrefill } from '@/db/defaults';
import { commitDraft, openDraft } from '@/db/drafts';
import { listExpensesWithReceipts } from '@/db/expenses';
import { readReport, saveTripDescription, type StoredReport } from '@/db/reports';
import { endInterruptedUploads } from '@/db/uploads';
import { createApClient, type ApClient, type ClientOptions } from '@/libs/ap/client';
import type { ReceiptFolder, SqlConnection } from '@/libs/device/contracts';
import { createListRefresher } from '@/services/lists/refresh';
import { createReceiptKeeper, type ReceiptKeeper } from '@/services/receipts/keeper';
import type { Draft } from '@/libs/rules/draft';
import { withClass, withType, type ExpenseForm } from '@/libs/rules/expense-form';
import type { ListName, RefreshOutcome } from '@/libs/rules/lists';
import type { ExpenseWithReceipts } from '@/libs/rules/model';
import { runUpload } from '@/services/upload/machine';
import { createUploadStorage, type UploadStorage } from '@/services/upload/storage';

import { diskFolder, jpegOfSize, pictureSavingAs, scratchFolder } from './disk-folder';
import { connectionTo, readMigrations } from './sqlite';

const MIGRATIONS = readMigrations();

type UploadOptions = Partial<ClientOptions> & {
  onEvent?: Parameters<typeof runUpload>[0]['onEvent'];
  alterStorage?: (storage: UploadStorage) => UploadStorage;
};

/** The app without its screens, on real SQLite and real files, for tests and benchmarks. */
export class NodeApp {
  readonly sqlite: BetterSqlite.Database;
  readonly folder: ReceiptFolder;
  readonly newId = (): string => randomUUID();
  database!: Database;
  keeper!: ReceiptKeeper;
  accountId = 0;
  server: ClientOptions = { serverUrl: '' };

  constructor(
    readonly root = scratchFolder(),
    sqliteFile = join(root, 'expenses.db'),
  ) {
    this.sqlite = new BetterSqlite(sqliteFile);
    this.folder = diskFolder(join(root, 'receipts'));
  }

  static async signedIn(server: ClientOptions, app = new NodeApp()): Promise<NodeApp> {
    await app.start();
    await app.signIn(server);
    return app;
  }

  /** Starts, or starts again after a kill. A test may come between the app and the device. */
  async start(device?: { connection?: SqlConnection; folder?: ReceiptFolder }): Promise<void> {
    if (this.sqlite.inTransaction) this.sqlite.exec('rollback');
    this.database = await openDatabase(device?.connection ?? connectionTo(this.sqlite), MIGRATIONS);
    this.keeper = createReceiptKeeper({
      database: this.database,
      folder: device?.folder ?? this.folder,
      newId: this.newId,
      loadTurnedPicture: async () => pictureSavingAs(jpegOfSize(100)),
    });
    await this.database.write((tx) => endInterruptedUploads(tx, this.newId));
    await this.keeper.sweep();
  }

  async signIn(server: ClientOptions, username = 'demo'): Promise<void> {
    const answer = await createApClient(server).logIn(username, 'demo');
    if (answer.kind !== 'accepted') throw new Error(`Sign-in was ${answer.kind}.`);
    const { userId, token, baseCurrency = null } = answer.value;
    const identity = { serverUrl: server.serverUrl, userId, username };
    const currencies = { serverCurrency: baseCurrency, regionCurrency: 'USD' };
    this.server = { ...server, token };
    this.accountId = await this.write((tx) =>
      recordSignIn(tx, { ...identity, ...currencies }, this.newId()),
    );
    await this.refresh('expense-classes');
  }

  write = <Result>(work: (tx: Tx, accountId: number) => Promise<Result>): Promise<Result> =>
    this.database.write((tx) => work(tx, this.accountId));

  client = (options?: Partial<ClientOptions>): ApClient =>
    createApClient({ ...this.server, ...options });

  refresh(list: ListName): Promise<RefreshOutcome> {
    const digestOf = async (text: string): Promise<string> =>
      createHash('sha256').update(text).digest('hex');
    const refresh = createListRefresher({ database: this.database, digestOf });
    return refresh({ ...this.server, accountId: this.accountId }, list);
  }

  report = (): Promise<StoredReport> => this.write(readReport);

  expenses = (): Promise<ExpenseWithReceipts[]> =>
    this.write(async (tx, id) => listExpensesWithReceipts(tx, (await readReport(tx, id)).id));

  describe = (text: string): Promise<void> =>
    this.write((tx, id) => saveTripDescription(tx, id, text));

  openDraft = (savedId?: string): Promise<Draft> =>
    this.write((tx, id) => openDraft(tx, id, savedId ? { savedId } : { newId: this.newId() }));

  /** Opens the editor on this expense, or a new one, changes it and saves. Returns its id. */
  async saveExpense(
    changes: Partial<ExpenseForm>,
    photos: Uint8Array[] = [],
    savedId?: string,
  ): Promise<string> {
    const draft = await this.openDraft(savedId);
    const { expenseId } = draft;
    const prefill = await this.write(readPrefill);
    const classId = changes.classId ?? (draft.saved ? null : 'supplies');
    const picked = prefill.classes.find(({ id }) => id === classId);
    const retyped = withType(draft.form, changes.type ?? draft.form.type, prefill);
    const form = { ...(picked ? withClass(retyped, picked, prefill) : retyped), ...changes };
    for (const photo of photos) await this.keeper.attach(expenseId, pictureSavingAs(photo));
    await this.keeper.drop((tx) => commitDraft(tx, this.accountId, form));
    return expenseId;
  }

  upload(options: UploadOptions = {}): ReturnType<typeof runUpload> {
    const { onEvent = () => undefined, alterStorage, ...clientOptions } = options;
    const { signal = new AbortController().signal } = options;
    const storage = createUploadStorage(this, this.accountId);
    const client = this.client(clientOptions);
    return runUpload({ storage: alterStorage?.(storage) ?? storage, client, signal, onEvent });
  }
}
