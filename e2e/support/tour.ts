import { expect } from '@playwright/test';

import type { StandIn } from '@/stand-in/server';

import type { App } from './app';

const FADE_MS = 500;

/** Walks through every screen and its main states, and calls `visit` on each. */
export async function tourScreens(
  app: App,
  standIn: StandIn,
  visit: (name: string) => Promise<void>,
): Promise<void> {
  const { page } = app;
  await page.goto(standIn.url);
  await app.submitSignIn('demo', 'wrong');
  await expect(app.text('Sign-in was refused')).toBeVisible();
  await visit('sign-in');
  await app.submitSignIn();
  await app.expectReport();
  await visit('report-empty');

  await app.tap('Defaults');
  await app.pick('Card', 'Corporate Visa');
  await app.pick('ENT', 'United States');
  await app.pick('CC', 'Field service');
  await visit('defaults');
  await app.save();
  await expect(app.text('Defaults saved')).toBeVisible();
  await app.page.waitForTimeout(FADE_MS);
  await visit('toast');

  await app.tap('Add expense');
  await expect(app.text('Defaults saved')).toBeHidden();
  await app.chooseType('Re-billed');
  await app.field('Amount').fill('1.659');
  await app.tap('Save');
  await visit('editor-errors');
  await app.picker('Expense class').click();
  await expect(app.shown('picker-row').first()).toBeVisible();
  await visit('picker');
  await app.tap('Close');
  await app.tap('Cancel');
  await expect(page.getByRole('dialog')).toBeVisible();
  await visit('confirmation');
  await app.answer('Discard');

  await app.fillExpense({ amount: '45', picks: { 'Expense class': 'Meals' }, note: 'Team lunch' });
  await app.tap('Add photo');
  await expect(app.button('Take photo')).toBeEnabled();
  await visit('camera');
  await app.tap('Take photo');
  await expect(app.button('Receipt 1').locator('img')).toBeVisible();
  await visit('editor');
  await app.tap('Receipt 1');
  await expect(app.shown('zoomed').locator('img')).toBeVisible();
  await visit('viewer');
  await app.tap('Close');
  await app.save();

  await app.fillExpense({
    type: 'Mileage',
    quantity: '120',
    picks: { 'Expense class': 'Mileage' },
  });
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await app.tap('Add photo');
  await app.tap('Open settings');
  await visit('camera-denied');
  await app.tap('Close');
  await page.context().grantPermissions(['camera']);
  await visit('editor-mileage');
  await app.save();

  const hotel = { 'Expense class': 'Lodging' };
  await app.addExpense({ type: 'Company card', amount: '1659.84', picks: hotel, photos: 2 });
  await app.field('Trip description').fill('Denver site visit');
  await app.field('Trip description').blur();
  await visit('report');

  standIn.faults.add({ call: 'expense', skip: 1, effect: 'refuse', reason: 'period is closed' });
  standIn.faults.add({ call: 'receipt', skip: 2, effect: 'timeOut' });
  await app.uploadAgain();
  await expect(app.text('1 of 2 receipts done')).toBeVisible();
  await visit('upload-running');
  await app.tap('Stop');
  await expect(app.button('Retry failed')).toBeVisible();
  await visit('upload-partial');
  await app.tap('Back to report');
  await visit('report-partial');
  await app.rows().filter({ hasText: 'Lodging' }).click();
  await expect(app.text('fields are locked')).toBeVisible();
  await visit('editor-locked');
  await app.tap('Cancel');
  await app.uploadAgain();
  await expect(app.heading('All sent')).toBeVisible();
  await visit('upload-complete');
}
