import { expect, test } from './support/fixtures';

test.describe.configure({ mode: 'serial' });

const traces = (page) =>
  page.evaluate(async () => ({
    values: localStorage.length,
    files: (await Array.fromAsync((await navigator.storage.getDirectory()).keys())).length,
    camera: (await navigator.permissions.query({ name: 'camera' })).state,
    isOnline: navigator.onLine,
    isScripted: 'planted' in window,
  }));

// Each round looks for what the one before it left.
for (const round of [1, 2, 3]) {
  test(`a test gets a clean browser, round ${round}`, async ({ page, context, standIn }) => {
    await page.goto(`${standIn.url}/portal/sign-in`);
    expect(await traces(page)).toEqual({
      values: 0,
      files: 0,
      camera: 'granted',
      isOnline: true,
      isScripted: false,
    });

    await page.evaluate(async () => {
      localStorage.setItem('token', 'left');
      await (await navigator.storage.getDirectory()).getFileHandle('left', { create: true });
    });
    await context.clearPermissions();
    await context.setOffline(true);
    if (round === 2) await context.addInitScript(() => (window.planted = true));
  });
}
