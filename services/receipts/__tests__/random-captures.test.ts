import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { setImmediate as nextTurn } from 'node:timers/promises';

import * as fc from 'fast-check';

import { Refusal } from '@/libs/rules/refusal';
import { deleteExpense, discardDraft } from '@/services/drafts';
import { fileOf } from '@/test-kit/scripted-device';
import { app } from '@/test-kit/with-stand-in';
import {
  addPhoto,
  draftOf,
  life,
  namesOf,
  restart,
  save,
  scanned,
} from '@/test-kit/with-scripted-device';

import { importAsPages } from '../import';

const column = (query, ...values) =>
  app.sqlite
    .prepare(query)
    .pluck()
    .all(...values);

/** The photos of the open draft and of the saved expense, whatever was cut from them. */
function photosOf(id) {
  const [draft, saved] = ['draft_receipts', 'receipts'].map((table) => {
    const files = column(
      `select file_name from ${table} where expense_id = ? order by position`,
      id,
    );
    const names = namesOf(files.map((fileName) => ({ fileName })));
    return [...new Set(names.map((name) => name.split(' ')[0]))];
  });
  return { draft, saved };
}

const firstReceipt = async (id) => (await draftOf(id)).receipts[0];
const onFirst = (work) => async (id, paper) => {
  const receipt = await firstReceipt(id);
  if (receipt) await work(id, receipt, paper);
};
const unchanged = (before) => before;

// What the user does, and what it makes of the photos.
const ACTIONS = {
  shoot: [addPhoto, ({ draft, saved }, { name }) => ({ draft: [...draft, name], saved })],
  import: [
    (expenseId, paper) =>
      importAsPages(app, { expenseId }, [fileOf('a', [paper, { name: `${paper.name}b` }])]),
    ({ draft, saved }, { name }) => ({ draft: [...draft, name, `${name}b`], saved }),
  ],
  retake: [
    async (id, paper) => addPhoto(id, paper, (await firstReceipt(id))?.photoId),
    ({ draft, saved }, { name }) => ({ draft: [name, ...draft.slice(1)], saved }),
  ],
  remove: [
    onFirst((id, { photoId }) => app.keeper.detach(id, photoId)),
    ({ draft, saved }) => ({ draft: draft.slice(1), saved }),
  ],
  rotate: [onFirst((id, receipt) => app.keeper.rotate(id, receipt.id)), unchanged],
  whole: [onFirst((id, receipt) => app.keeper.restoreWhole(id, receipt.id)), unchanged],
  save: [(id) => save(id), ({ draft }) => ({ draft: [], saved: draft })],
  cancel: [(id) => discardDraft(app, id), ({ saved }) => ({ draft: [], saved })],
};

const move = fc.record({
  action: fc.constantFrom('shoot', ...Object.keys(ACTIONS)),
  paper: fc.record({
    parts: fc.constantFrom(0, 1, 1, 3),
    hasSmallPrint: fc.boolean(),
    breaksScanner: fc.constantFrom(false, false, false, true),
  }),
  /** How long the scanner runs by itself first. */
  pause: fc.constantFrom(0, 5, 20, 40, 80),
  killedAtStep: fc.oneof(
    fc.constant(Infinity),
    fc.nat(120).map((step) => step + 1),
  ),
});

function expectEveryRowHasItsFile() {
  const named = column(`select file_name from receipts union select file_name from draft_receipts
    union select whole_file from photos where whole_file is not null`);
  expect(named.filter((name) => !existsSync(join(app.root, 'receipts', name)))).toEqual([]);
  return named;
}

async function play(id, { action, paper, pause, killedAtStep }, name) {
  const [perform, effect] = ACTIONS[action];
  await app.openDraft(id);
  for (let turn = 0; turn < pause; turn++) await nextTurn();
  const before = await app.write(async () => photosOf(id));
  const after = effect(before, { name });

  life.stepsLeft = killedAtStep;
  const acting = perform(id, { ...paper, name }).then(
    () => [after],
    (error) => (error instanceof Refusal ? [before] : Promise.reject(error)),
  );
  const possible = await Promise.race([acting, life.killed.then(() => [before, after])]);
  if (killedAtStep !== Infinity) {
    await Promise.race([scanned(), life.killed]);
    await restart();
  }
  const now = await app.write(async () => (expectEveryRowHasItsFile(), photosOf(id)));
  expect(possible).toContainEqual(now);

  // Killed between its file and its row, a shot is offered under Found photos.
  const strays = await app.keeper.listStrays();
  const wasCutOff = possible.length === 2 && isDeepStrictEqual(now, before);
  const mayBeFound = wasCutOff && ['shoot', 'retake'].includes(action) && strays.length > 0;
  expect(namesOf(strays.map((fileName) => ({ fileName })))).toEqual(mayBeFound ? [name] : []);
  await app.keeper.removeStrays(strays);
}

test('whatever is done during a scan, and wherever the app is killed, every photo and no other file is kept', async () => {
  const trip = fc.asyncProperty(fc.array(move, { minLength: 6, maxLength: 12 }), async (moves) => {
    await restart();
    const id = await app.saveExpense({ amount: '1' });
    try {
      for (const [index, each] of moves.entries()) await play(id, each, `photo${index}`);
      await scanned();
      await restart();
      expect((await app.files()).sort()).toEqual(expectEveryRowHasItsFile().sort());
    } finally {
      await restart();
      await app.openDraft(id);
      await deleteExpense(app, id);
      await scanned();
    }
    expect([await app.files(), column('select id from photos')]).toEqual([[], []]);
  });
  await fc.assert(trip, {
    seed: Number(process.env.CAPTURE_SEED ?? 1),
    numRuns: Number(process.env.CAPTURE_RUNS ?? 30),
  });
});
