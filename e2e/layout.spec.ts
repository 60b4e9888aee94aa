import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { tourScreens } from './support/tour';

test.describe.configure({ timeout: 240_000 });

const RELAYOUT_MS = 100;

/** Runs in the page. A browser has no text-size setting that reaches pixel sizes, so it sets them. */
function scaleText(factor) {
  for (const element of document.querySelectorAll('[data-scaled]'))
    element.style.fontSize = element.dataset.scaled;
  if (factor === 1) return;
  const texts = [
    ...document.querySelectorAll('[dir=auto]:not([aria-hidden]), [dir=auto] span, input, textarea'),
  ];
  const sizes = texts.map((element) => parseFloat(getComputedStyle(element).fontSize));
  texts.forEach((element, index) => {
    element.dataset.scaled = element.style.fontSize;
    element.style.fontSize = `${sizes[index] * factor}px`;
  });
}

/** Runs in the page. Lists text that runs off the screen or out of its box, and small controls. */
function findLayoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert]'),
    );
  const name = (element) => element.ariaLabel ?? element.textContent;
  const controls = shown('button, input, textarea, [role=radio], [role=switch]');
  const texts = shown('[dir=auto]');

  const isSmall = (element) => Math.min(element.offsetWidth, element.offsetHeight) < 44;
  function isClipped(element) {
    const [own, parent] = [element, element.parentElement].map((each) =>
      each.getBoundingClientRect(),
    );
    const spills =
      own.right > parent.right + 1 || own.bottom > parent.bottom + 1 || own.left < parent.left - 1;
    return own.left < -1 || own.right > innerWidth + 1 || spills;
  }
  return [
    ...controls.filter(isSmall).map((element) => `small: ${name(element)}`),
    ...[...controls, ...texts].filter(isClipped).map((element) => `clipped: ${name(element)}`),
  ];
}

for (const [colorScheme, width, height] of [
  ['light', 280, 653],
  ['dark', 1024, 1366],
]) {
  test.describe(`${colorScheme}, ${width} wide`, () => {
    test.use({ hasScanner: true, colorScheme, viewport: { width, height } });
    test('every screen passes axe, and nothing is small or clipped at 100% or 200% text', async ({
      newApp: app,
      page,
      standIn,
    }) => {
      await tourScreens(app, standIn, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        expect.soft(found, screen).toEqual([]);
        for (const factor of [2, 1]) {
          // Twice, since the first can make a screen draw new text.
          await page.evaluate(scaleText, factor);
          await page.waitForTimeout(RELAYOUT_MS);
          await page.evaluate(scaleText, factor);
          expect.soft(await page.evaluate(findLayoutFaults), `${screen} × ${factor}`).toEqual([]);
        }
      });
    });
  });
}

test('forms have one column up to 600 wide, and two above', async ({ app, page }) => {
  await app.tap('Add expense');
  const topOf = async (name) => (await app.field(name).boundingBox()).y;
  const isSideBySide = async () => (await topOf('Amount')) === (await topOf('Currency'));
  await page.setViewportSize({ width: 601, height: 900 });
  await expect.poll(isSideBySide).toBe(true);
  await page.setViewportSize({ width: 600, height: 900 });
  await expect.poll(isSideBySide).toBe(false);
});
