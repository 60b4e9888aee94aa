import { expect } from '@playwright/test';

import type { StandIn } from '@/stand-in/server';
import { billPdf } from '@/test-kit/sample-files';

import type { App } from './app';

type Visit = (name: string) => Promise<void>;

const FADE_MS = 500;

/** Walks through every screen and its main states, and calls `visit` on each. */
export async function tourScreens(app: App, standIn: StandIn, visit: Visit): Promise<void> {
  await tourStart(app, standIn, visit);
  await tourScanning(app, visit);
  await tourEntry(app, visit);
  await tourUpload(app, standIn, visit);
}

async function tourStart(app: App, standIn: StandIn, visit: Visit): Promise<void> {
  await app.page.goto(standIn.url);
  await app.submitSignIn('demo', 'wrong');
  await expect(app.text('Sign-in was refused')).toBeVisible();
  await visit('sign-in');
  await app.submitSignIn();
  await app.expectLists();
  await visit('report-empty');

  await app.tap('Defaults');
  await app.pick('Card', 'Corporate Visa');
  await app.pick('ENT', 'United States');
  await app.pick('CC', 'Field service');
  await visit('defaults');
  await app.tap('Help');
  await expect(app.text('Expense classes')).toBeVisible();
  await visit('help');
  await app.tap('Share diagnostics');
  await visit('diagnostics');
  await app.tap('Close');
  await app.save();
  await expect(app.text('Defaults saved')).toBeVisible();
  await app.page.waitForTimeout(FADE_MS);
  await visit('toast');
}

async function tourScanning(app: App, visit: Visit): Promise<void> {
  await app.tap('Scan receipt');
  await expect(app.text('Defaults saved')).toBeHidden();
  await expect(app.button('Take photo')).toBeEnabled();
  await visit('camera');
  await app.tap('Take photo');
  await app.expectScanned();
  await app.suggested('Meals').click();
  await expect(app.shown('amount-strip').locator('img')).toBeVisible();
  await visit('editor');
  await app.tap('Receipt 1');
  await expect(app.shown('zoomed').locator('img')).toBeVisible();
  await visit('viewer');
  await app.tap('Close');
  await app.save();

  await app.tap('Scan receipt');
  await app.tap('Several');
  await app.tap('Take photo');
  await expect(app.heading('1 receipt added')).toBeVisible();
  await visit('camera-several');
  await app.tap('Done');
  await expect(app.shown('unfinished-row')).toContainText('45.00', { timeout: 60_000 });
  await visit('report-unfinished');
  await app.tap('Upload');
  await app.expectScanned();
  await visit('editor-unfinished');
  await app.tap('Delete');
  await app.answer('Delete');
}

async function tourEntry(app: App, visit: Visit): Promise<void> {
  const { page } = app;
  await app.tap('Add expense');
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

  await app.fillExpense({
    type: 'Mileage',
    quantity: '120',
    picks: { 'Expense class': 'Mileage' },
  });
  await app.tap('Yesterday');
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await app.tap('Add photo');
  await app.tap('Open settings');
  await visit('camera-denied');
  await app.tap('Close');
  await page.context().grantPermissions(['camera']);
  await visit('editor-mileage');
  await app.save();

  await app.tap('Add expense');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Choose file')]);
  await chooser.setFiles({
    name: 'Bill.pdf',
    mimeType: 'application/pdf',
    buffer: await billPdf({ pages: 2 }),
  });
  await app.expectScanned();
  await app.chooseType('Company card');
  await app.suggested('Lodging').click();
  await app.save();
  await app.field('Trip description').fill('Denver site visit');
  await app.field('Trip description').blur();
  await visit('report');
}

async function tourUpload(app: App, standIn: StandIn, visit: Visit): Promise<void> {
  standIn.faults.add({
    call: 'expense',
    skip: 1,
    effect: 'refuse',
    status: 409,
    reason: 'already filed',
  });
  standIn.faults.add({ call: 'receipt', skip: 2, effect: 'timeOut' });
  await app.tap('Upload');
  await expect(app.button('Upload now')).toBeVisible({ timeout: 60_000 });
  await visit('upload-question');
  await app.answer('Upload now');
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
  await app.tap('Back to report');
  await visit('report-after');
}
