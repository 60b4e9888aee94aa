import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { Tx } from '@/db/database';
import { readDraftReceipts } from '@/db/drafts';
import { listExpensesWithReceipts } from '@/db/expenses';
import { readReport } from '@/db/reports';
import type { Device, Picture } from '@/libs/device/contracts';
import type { Draft } from '@/libs/rules/draft';
import { withClass, withType, type ExpenseForm } from '@/libs/rules/expense-form';
import type { ListName, RefreshOutcome } from '@/libs/rules/lists';
import type { ExpenseWithReceipts, Receipt } from '@/libs/rules/model';
import { viewFormContext } from '@/services/defaults';
import { draftNewExpense, draftSavedExpense, saveDraft } from '@/services/drafts';
import { refreshBetweenUploads, viewClasses } from '@/services/lists/lists';
import { attachPictures } from '@/services/receipts/attach';
import { describeTrip } from '@/services/report';
import { viewReport, type ReportView } from '@/services/report-view';
import { signIn } from '@/services/session';
import { startApp } from '@/services/start';
import { upload, type UploadOptions } from '@/services/upload/upload';
import type { App, Workspace } from '@/services/workspace';

import { pictureSavingAs, scratchFolder } from './disk-folder';
import { nodeDevice, Surroundings } from './node-device';
import { readMigrations } from './sqlite';

const MIGRATIONS = readMigrations();

type Server = Pick<Workspace, 'serverUrl' | 'adapter' | 'patience'>;

/**
 * The app's services without their screens, for tests and benchmarks. It is the workspace that
 * they take, with shorthands for what a user does in several steps.
 */
export class NodeApp implements Workspace {
  readonly sqlite: BetterSqlite.Database;
  readonly surroundings = new Surroundings();
  /** As it is, whatever a test has put between it and the app. */
  readonly ownDevice: Device;
  device!: Device;
  database!: App['database'];
  keeper!: App['keeper'];
  refreshList!: App['refreshList'];
  uploads!: App['uploads'];
  scanning!: App['scanning'];
  adapter!: App['adapter'];
  patience!: App['patience'];
  accountId = 0;
  serverUrl = '';
  userId = '';
  token = '';
  expiresAt = null;

  constructor(
    readonly root = scratchFolder(),
    sqliteFile = join(root, 'expenses.db'),
  ) {
    this.sqlite = new BetterSqlite(sqliteFile);
    this.ownDevice = nodeDevice(root, this.sqlite, this.surroundings);
  }

  static async signedIn(server: Server, app = new NodeApp()): Promise<NodeApp> {
    await app.start();
    await app.signIn(server);
    return app;
  }

  /** Starts, or starts again after a kill. */
  async start(deviceChanges?: Partial<Device>): Promise<void> {
    if (this.sqlite.inTransaction) this.sqlite.exec('rollback');
    Object.assign(this, await startApp({ ...this.ownDevice, ...deviceChanges }, MIGRATIONS));
    await this.keeper.settle();
    await this.scanning.catchUp();
  }

  async signIn({ serverUrl, adapter, patience }: Server = this, username = 'demo'): Promise<void> {
    Object.assign(this, { adapter, patience });
    Object.assign(this, await signIn(this, { serverUrl, username, password: 'demo' }));
    await this.refresh('expense-classes');
  }

  write = <Result>(work: (tx: Tx, accountId: number) => Promise<Result>): Promise<Result> =>
    this.database.write((tx) => work(tx, this.accountId));

  files = (): Promise<string[]> => this.ownDevice.folder.list();

  refresh = (list: ListName): Promise<RefreshOutcome> => refreshBetweenUploads(this, list);

  report = (): Promise<ReportView> => viewReport(this);

  /** In the order of entry. */
  expenses = (): Promise<ExpenseWithReceipts[]> =>
    this.write(async (tx, id) => listExpensesWithReceipts(tx, (await readReport(tx, id)).id));

  describe = async (text: string): Promise<void> =>
    describeTrip(this, (await this.write(readReport)).id, text);

  openDraft = (savedId?: string): Promise<Draft> =>
    savedId ? draftSavedExpense(this, savedId) : draftNewExpense(this);

  /** Takes a photo, and waits for the scanner. Returns the draft's receipts. */
  async attach(expenseId: string, picture: Picture): Promise<Receipt[]> {
    await attachPictures(this, { expenseId }, [async () => picture]);
    await this.scanning.catchUp();
    return this.draftReceipts(expenseId);
  }

  draftReceipts = (expenseId: string): Promise<Receipt[]> =>
    this.write((tx) => readDraftReceipts(tx, expenseId));

  /** Opens the editor on this expense, or a new one, changes it and saves. Returns its id. */
  async saveExpense(
    changes: Partial<ExpenseForm>,
    photos: Uint8Array[] = [],
    savedId?: string,
  ): Promise<string> {
    const draft = await this.openDraft(savedId);
    const { expenseId } = draft;
    const prefill = await viewFormContext(this);
    const classId = changes.classId ?? (draft.saved ? null : 'supplies');
    const picked = (await viewClasses(this)).find(({ id }) => id === classId);
    const retyped = withType(draft.form, changes.type ?? draft.form.type, prefill);
    const form = { ...(picked ? withClass(retyped, picked, prefill) : retyped), ...changes };
    for (const photo of photos) await this.attach(expenseId, pictureSavingAs(photo));
    await saveDraft(this, expenseId, form);
    return expenseId;
  }

  upload({ onBegan, storage, ...server }: UploadOptions & Partial<Workspace> = {}): ReturnType<
    typeof upload
  > {
    return upload({ ...this, ...server }, { onBegan, storage });
  }
}
