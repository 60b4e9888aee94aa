import { expect, test as withApp } from './fixtures';
import { App } from './app';
import { holdUp, installPaperCamera } from './paper-camera';

export type NamedFile = [name: string, content: Buffer];

/** Drives the app with paper in hand and files to choose. */
export class Traveller extends App {
  async shoot(photo: Buffer): Promise<void> {
    await expect(this.button('Take photo')).toBeEnabled();
    await holdUp(this.page, photo);
    await this.tap('Take photo');
  }

  async scan(photo: Buffer): Promise<void> {
    await this.tap('Scan receipt');
    await this.shoot(photo);
    await this.expectScanned();
  }

  async choose(picker: 'Choose photo' | 'Choose file', ...files: NamedFile[]): Promise<void> {
    const dialog = this.page.waitForEvent('filechooser');
    await this.tap(picker);
    await (await dialog).setFiles(files.map(([name, buffer]) => ({ name, buffer, mimeType: '' })));
  }

  async discard(): Promise<void> {
    await this.tap('Cancel');
    await this.answer('Discard');
    await this.expectReport();
  }
}

export const test = withApp.extend<{ traveller: Traveller }>({
  async traveller({ newApp: { page, serverUrl } }, provide) {
    await installPaperCamera(page);
    await provide(new Traveller(page, serverUrl));
  },
});

export { expect };
