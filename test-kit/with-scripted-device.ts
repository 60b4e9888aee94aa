// The signed-in app on a scripted device, for each test of the file, with what a user does to it.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { addDays, todayIn } from '@/libs/rules/days';
import { withClass } from '@/libs/rules/expense-form';
import { withChangesTouched, withReading } from '@/libs/rules/reading';
import { viewFormContext } from '@/services/defaults';
import { beginExpense, saveDraft, storeForm, viewDraft } from '@/services/drafts';
import { viewClasses } from '@/services/lists/lists';
import { attachPictures } from '@/services/receipts/attach';
import { startApp } from '@/services/start';

import { US } from './node-device';
import { Life, paperIn } from './scripted-device';
import { readMigrations } from './sqlite';
import { app } from './with-stand-in';

export let life: Life;
const MIGRATIONS = readMigrations();

/** Kills the app and starts it again, without waiting for the scanner. */
export async function restart(prepare = (_life: Life): unknown => undefined, deviceChanges = {}) {
  life?.kill();
  await nextTurn();
  if (app.sqlite.inTransaction) app.sqlite.exec('rollback');
  life = new Life();
  prepare(life);
  const device = { ...life.deviceOn(app.ownDevice), ...deviceChanges };
  Object.assign(app, await startApp(device, MIGRATIONS));
  await app.keeper.settle();
}

beforeEach(() => restart());
afterEach(() => life.kill());

export const daysAgo = (count) => addDays(todayIn(US), -count);

export const bill = (name, total, rest = '', day = daysAgo(2)) => ({
  name,
  parts: 1,
  text: `${name}; ${day}|12:41; Subtotal|${total}; Total|$${total}; ${rest}`,
});

export const scanned = () => app.scanning.catchUp();

export const addPhoto = (expenseId, paper, replacing?) =>
  attachPictures(app, { expenseId, replacing }, [async () => life.picture(paper)]);

/** Scan receipt, up to the thumbnail. Returns the new expense's id. */
export async function shoot(paper, isUnfinished = false) {
  const destination = beginExpense(app, isUnfinished);
  await attachPictures(app, destination, [async () => life.picture(paper)]);
  return destination.expenseId;
}

export async function scan(paper, isUnfinished = false) {
  const expenseId = await shoot(paper, isUnfinished);
  await scanned();
  return expenseId;
}

export const draftOf = async (expenseId) => (await viewDraft(app, expenseId))!;

export async function formOnScreen(expenseId) {
  const { form, reading } = await draftOf(expenseId);
  return withReading(form, reading, US);
}

export async function enter(expenseId, changes) {
  const old = await formOnScreen(expenseId);
  const picked = (await viewClasses(app)).find(({ id }) => id === changes.classId);
  const classed = picked ? withClass(old, picked, await viewFormContext(app)) : old;
  await storeForm(app, expenseId, withChangesTouched(old, { ...classed, ...changes }));
}

export async function save(expenseId, changes = {}, saveBy = saveDraft) {
  const { classId } = await formOnScreen(expenseId);
  await enter(expenseId, { ...(classId === null && { classId: 'supplies' }), ...changes });
  return saveBy(app, expenseId, await formOnScreen(expenseId));
}

/** What the files of these receipts show. */
export const namesOf = (receipts) =>
  receipts.map(({ fileName }) => paperIn(readFileSync(join(app.root, 'receipts', fileName))).name);

export const draftPhotos = async (expenseId) => namesOf((await draftOf(expenseId)).receipts);

export const savedPhotos = async () =>
  (await app.expenses()).map(({ receipts }) => namesOf(receipts));

export const storedPhotos = async () =>
  namesOf((await app.files()).map((fileName) => ({ fileName }))).sort();
