import { CLASSES, JOBS, numbered, startRig, until } from './list-rig';

const elements = (count) => Array.from({ length: count }, (_, index) => `lookups/E${index}`);
const STOPPED = { name: 'AbortError' };

let rig, held;
const hold = (response) => {
  held.add(response);
  response.on('close', () => held.delete(response)).write('[');
};
const letGo = () => [...held].forEach((response) => response.end(']'));
const requested = () => rig.requests.map(({ list }) => list);

beforeEach(async () => {
  rig = await startRig();
  held = new Set();
});

test('43 lists load a few at a time, the classes among the first', async () => {
  const lists = [...elements(40), 'cards', 'customers', CLASSES];
  const outcomes = Promise.all(lists.map((list) => rig.load(list, hold)));
  await until(() => held.size === 3);
  expect(requested().sort()).toEqual([CLASSES, ...elements(2)]);

  let most = 0;
  await until(() => {
    most = Math.max(most, held.size);
    for (const response of held) if (!response.writableEnded) response.end(']');
    return rig.requests.length === lists.length;
  });
  expect(await outcomes).toEqual(lists.map(() => 'changed'));
  expect(most).toBe(3);
});

test('two refreshes of one list store it once', async () => {
  rig.replies[JOBS] = numbered(3000);
  const outcomes = await Promise.all([rig.refresh(JOBS), rig.refresh(JOBS, { isUrgent: true })]);
  expect(outcomes).toEqual(['changed', 'unchanged']);
  expect(await rig.search(JOBS)).toHaveLength(3000);
});

test('an urgent list passes slow ones, and its own place in the queue', async () => {
  const slow = elements(2).map((list) => rig.load(list, hold));
  const queued = rig.load(JOBS, numbered(3));
  await until(() => held.size === 2);
  expect(await rig.refresh(JOBS, { isUrgent: true })).toBe('changed');
  letGo();
  expect(await Promise.all([...slow, queued])).toEqual(['changed', 'changed', 'unchanged']);
});

test('an urgent list that finds no room takes that of an ordinary one, which starts again', async () => {
  const slow = [...elements(2), CLASSES].map((list) => rig.load(list, hold));
  await until(() => held.size === 3);
  rig.replies['lookups/E1'] = numbered(2);
  expect(await rig.load(JOBS, numbered(3), { isUrgent: true })).toBe('changed');
  expect(await slow[1]).toBe('changed');
  expect(requested().slice(3)).toEqual([JOBS, 'lookups/E1']);
  letGo();
  expect(await Promise.all(slow)).toEqual(['changed', 'changed', 'changed']);
});

describe('an abort', () => {
  let controller, signal;
  beforeEach(() => ({ signal } = controller = new AbortController()));

  test('beforehand sends nothing', async () => {
    controller.abort();
    await expect(rig.refresh(JOBS, { signal })).rejects.toMatchObject(STOPPED);
    expect(requested()).toEqual([]);
  });

  test('hangs up, empties the queue and frees every turn', async () => {
    const refreshes = Promise.allSettled(
      elements(6).map((list) => rig.load(list, hold, { signal })),
    );
    await until(() => held.size === 2);
    controller.abort();
    expect(await refreshes).toMatchObject(Array(6).fill({ reason: STOPPED }));
    await until(() => held.size === 0);
    expect(await rig.refresh(JOBS)).toBe('changed');
    expect(requested()).toHaveLength(3);
  });

  test('between batches stores no more, and the next refresh clears up', async () => {
    let batchesLeft = Infinity;
    const wrap = (connection) => ({
      ...connection,
      query(source, parameters) {
        if (source.includes('json_each') && --batchesLeft === 0) controller.abort();
        return connection.query(source, parameters);
      },
    });
    rig = await startRig({ wrap });
    await rig.load(JOBS, numbered(3));
    const before = rig.countOf('list_values');

    batchesLeft = 2;
    await expect(rig.load(JOBS, numbered(5000), { signal })).rejects.toMatchObject(STOPPED);
    expect(rig.countOf('list_values')).toBe(before + 1000);
    expect(await rig.search(JOBS)).toHaveLength(3);

    expect(await rig.load(JOBS, numbered(3))).toBe('unchanged');
    expect(rig.countOf('list_values')).toBe(before);
  });
});

test('a full disk rejects, keeps the cache and frees the list', async () => {
  await rig.load(JOBS, numbered(3));
  rig.sqlite.pragma('max_page_count = 100');
  await expect(rig.load(JOBS, numbered(20_000))).rejects.toMatchObject({
    cause: { code: 'SQLITE_FULL' },
  });
  expect(await rig.search(JOBS)).toHaveLength(3);
  expect(await rig.load(JOBS, numbered(4))).toBe('changed');
});
