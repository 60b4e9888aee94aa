import { expect, type Locator, type Page } from '@playwright/test';

export type ExpenseEntry = {
  type?: 'Regular' | 'Company card' | 'Re-billed' | 'Mileage' | 'Per diem';
  amount?: string;
  quantity?: string;
  date?: string;
  /** By picker name, the text of the row to pick. The class is Office supplies unless named. */
  picks?: Record<string, string>;
  note?: string;
  photos?: number;
};

/** Drives the app as a user does, by the names of its controls. */
export class App {
  constructor(
    readonly page: Page,
    readonly serverUrl: string,
  ) {}

  button = (name: string): Locator => this.page.getByRole('button', { name, exact: true });
  picker = (name: string): Locator =>
    this.page.getByRole('button', { name: new RegExp(`^${name},`) });
  field = (name: string): Locator =>
    this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  text = (text: string | RegExp): Locator => this.page.getByText(text).filter({ visible: true });
  heading = (name: string): Locator => this.page.getByRole('heading', { name, exact: true });
  shown = (testId: string): Locator => this.page.getByTestId(testId).filter({ visible: true });
  suggested = (name: string): Locator => this.shown('class-suggestion').filter({ hasText: name });
  rows = (): Locator => this.shown('expense-row');
  dialog = (): Locator => this.page.getByRole('dialog');
  tap = (name: string): Promise<void> => this.button(name).click();
  answer = (name: string): Promise<void> =>
    this.dialog().getByRole('button', { name, exact: true }).click();
  chooseType = (name: string): Promise<void> => this.page.getByRole('radio', { name }).click();

  async submitSignIn(username = 'demo', password = 'demo'): Promise<void> {
    await this.field('Server URL').fill(this.serverUrl);
    await this.field('Username').fill(username);
    await this.field('Password').fill(password);
    await this.tap('Sign in');
  }

  async start(): Promise<void> {
    await this.page.goto(this.serverUrl);
    await this.submitSignIn();
    await this.expectLists();
  }

  async expectLists(): Promise<void> {
    await this.expectReport();
    await this.text('Loading lists').waitFor({ state: 'hidden' });
  }

  /** The editor is open, and the scanner is done with its photos. */
  async expectScanned(): Promise<void> {
    await expect(this.button('Receipt 1')).toBeVisible();
    await expect(this.shown('reading')).toBeHidden({ timeout: 90_000 });
  }

  expectReport = (): Promise<void> => expect(this.heading('Report')).toBeVisible();

  async pick(name: string, row: string): Promise<void> {
    await this.picker(name).click();
    await this.shown('picker-row').filter({ hasText: row }).first().click();
    await expect(this.picker(name)).toContainText(row);
  }

  async takePhotos(count: number): Promise<void> {
    for (let taken = 0; taken < count; taken++) {
      await this.tap('Add photo');
      await this.tap('Take photo');
      await expect(this.button('Save')).toBeVisible();
    }
  }

  async fillExpense(entry: ExpenseEntry): Promise<void> {
    const { type, amount, quantity, date, picks, note, photos = 0 } = entry;
    await this.tap('Add expense');
    if (type) await this.chooseType(type);
    if (amount) await this.field('Amount').fill(amount);
    if (quantity) await this.field(type === 'Mileage' ? 'Distance' : 'Days').fill(quantity);
    if (date) await this.field('Date').fill(date);
    const allPicks = { ...(!quantity && { 'Expense class': 'Office supplies' }), ...picks };
    for (const [name, row] of Object.entries(allPicks)) await this.pick(name, row);
    if (note) await this.field('Note').fill(note);
    await this.takePhotos(photos);
  }

  async save(): Promise<void> {
    await this.tap('Save');
    await this.expectReport();
  }

  async addExpense(entry: ExpenseEntry): Promise<void> {
    await this.fillExpense(entry);
    await this.save();
  }

  /** The quickest way to have some: after the first, the class is a suggestion. */
  async addExpenses(first: string, ...others: string[]): Promise<void> {
    await this.addExpense({ amount: first });
    for (const amount of others) {
      await this.tap('Add expense');
      await this.field('Amount').fill(amount);
      await this.suggested('Office supplies').click();
      await this.save();
    }
  }

  async signOut(): Promise<void> {
    await this.tap('Defaults');
    await this.tap('Sign out');
    await this.answer('Sign out');
  }

  async setDefaults(picks: Record<string, string>): Promise<void> {
    await this.tap('Defaults');
    for (const [name, row] of Object.entries(picks)) await this.pick(name, row);
    await this.save();
  }

  async upload(tripDescription = 'Denver site visit'): Promise<void> {
    await this.field('Trip description').fill(tripDescription);
    await this.uploadAgain();
  }

  async uploadAgain(): Promise<void> {
    await this.tap('Upload');
    await this.answer('Upload now');
  }

  /** A list reuses its rows, so their order in the page is not their order on the screen. */
  topToBottom = (testId: string): Promise<string[]> =>
    this.shown(testId).evaluateAll((rows) =>
      rows
        .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
        .map(({ textContent }) => textContent),
    );

  /** The Upload screen's heading, and every button of it that is not a row. */
  async expectResult(heading: string, buttons: string[]): Promise<void> {
    await expect(this.heading(heading)).toBeVisible();
    const others = this.page.getByRole('button').and(this.page.locator('[aria-label]'));
    await expect
      .poll(() => others.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel)))
      .toEqual(buttons);
  }

  /** Taps the button, and returns the text that the system's share sheet is given. */
  async share(button: string): Promise<string> {
    const sheet = await this.page.evaluateHandle(() => ({
      given: new Promise<string>((give) => (navigator.share = async (it) => give(it?.text ?? ''))),
    }));
    await this.tap(button);
    return sheet.evaluate(({ given }) => given);
  }

  async expectTotals(total: string, due: string): Promise<void> {
    await expect(this.shown('total-expenses')).toHaveText(total);
    await expect(this.shown('amount-due-you')).toHaveText(due);
  }

  /** The receipt files in the browser's private file system, by name, as SHA-256 digests. */
  storedFiles = (): Promise<Record<string, string>> =>
    this.page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const folder = await root.getDirectoryHandle('receipts', { create: true });
      const digests: Record<string, string> = {};
      for await (const name of folder.keys()) {
        const file = await (await folder.getFileHandle(name)).getFile();
        const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
        digests[name] = btoa(String.fromCharCode(...new Uint8Array(digest)));
      }
      return digests;
    });

  storedFileCount = async (): Promise<number> => Object.keys(await this.storedFiles()).length;
}
