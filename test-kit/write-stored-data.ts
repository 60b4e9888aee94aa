// Writes what this release leaves on a device, for later releases to open. Run once per release:
// npx tsx test-kit/write-stored-data.ts
import { cpSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { linesOf } from '@/libs/scan/__tests__/pages';
import { version } from '@/package.json';
import { saveDefaults } from '@/services/defaults';
import { beginExpense, storeForm } from '@/services/drafts';
import { attachPictures } from '@/services/receipts/attach';
import { startStandIn } from '@/stand-in/server';

import { pictureSavingAs, scratchFolder } from './disk-folder';
import { drawFrame } from './draw-frame';
import { NodeApp } from './node-app';

const TARGET = `db/__tests__/stored/${version}`;
const CODED = { date: '2027-01-04', glValues: { ENT: '01', CC: '400' } };

const photo = async () => drawFrame({ width: 120, height: 160 }).jpeg({ quality: 70 }).toBuffer();

async function write() {
  if (existsSync(TARGET)) throw new Error(`${TARGET} is released, and must stay as it is.`);
  const serverFolder = scratchFolder();
  const standIn = await startStandIn({ folder: serverFolder });
  const app = await NodeApp.signedIn({ serverUrl: standIn.url });
  await app.refresh('lookups/CC');
  const defaults = { cardId: 'card-1', customerId: 'cust-2', glValues: { CC: '400' } };
  await saveDefaults(app, { ...defaults, currency: 'USD' });

  // The other account has a draft with a photo.
  await app.signIn(app, 'colleague');
  const { expenseId, form } = await app.openDraft();
  await storeForm(app, expenseId, { ...form, amount: '1,6', note: 'Zürich 🧾' });
  await app.attach(expenseId, pictureSavingAs(await photo()));

  // It also has an unfinished expense that has been read, and one that waits for the scanner.
  const scan = {
    crop: null,
    isLegible: true,
    needsCloserLook: false,
    lines: linesOf('Harbor Cab; Fare|28.70; Total|28.70'),
  };
  const takeUnfinished = async (scanning) => {
    app.device.scanner = { ...app.device.scanner, scan: () => scanning };
    const picture = pictureSavingAs(await photo());
    await attachPictures(app, beginExpense(app, true), [async () => picture]);
  };
  await takeUnfinished(Promise.resolve(scan));
  await app.scanning.catchUp();
  app.device.scanner = app.ownDevice.scanner;

  // This one is killed in mid-upload, with an expense in each state.
  await app.signIn(app, 'demo');
  await app.describe('Denver site visit');
  const add = (changes, photos = []) =>
    app.saveExpense({ classId: 'meals', ...CODED, ...changes }, photos);
  await add({ amount: '10', note: 'uploaded' });
  const halfSent = await add({ amount: '20', note: 'receipt to go' }, [
    await photo(),
    await photo(),
  ]);
  const refused = await add({
    type: 'companyCard',
    cardId: 'card-1',
    amount: '30',
    note: 'refused',
  });
  const unanswered = await add({
    type: 'mileage',
    classId: 'van',
    quantity: '13',
    note: 'no answer',
  });
  await add({ type: 'rebilled', customerId: 'cust-2', amount: '1659.84', note: 'unsent' }, [
    await photo(),
  ]);
  await app.signIn(app, 'colleague');
  await takeUnfinished(new Promise(() => undefined));
  await app.signIn(app, 'demo');
  standIn.faults.add({ call: 'receipt', id: halfSent, skip: 1, effect: 'timeOut' });
  standIn.faults.add({ id: refused, effect: 'refuse', reason: 'period is closed' });
  standIn.faults.add({ id: unanswered, effect: 'timeOut' });
  void app.upload();
  await sleep(2_000);

  cpSync(app.root, join(TARGET, 'device'), { recursive: true });
  cpSync(serverFolder, join(TARGET, 'server'), { recursive: true });
  process.exit();
}

void write();
