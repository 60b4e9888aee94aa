import axe from 'axe-core';

import { expect, test } from './support/fixtures';
import { tourScreens } from './support/tour';

test.describe.configure({ timeout: 600_000 });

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

const LOOKS = [
  { colorScheme: 'dark', width: 820, height: 1180, rules: ['color-contrast'] },
  { colorScheme: 'light', width: 280, height: 653, rules: undefined },
];

test.describe(() => {
  test.use({ hasScanner: true });
  test('every screen passes axe, and nothing is small or clipped at 100% or 200% text', async ({
    newApp: app,
    page,
    standIn,
  }) => {
    await page.addInitScript(axe.source);
    await tourScreens(app, standIn, async (screen) => {
      for (const { colorScheme, rules, ...viewport } of LOOKS) {
        const name = `${screen}, ${colorScheme}, ${viewport.width} wide`;
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(viewport);
        for (const factor of [2, 1]) {
          // Twice, since the first can make a screen draw new text.
          await page.evaluate(scaleText, factor);
          await expect
            .configure({ soft: true })
            .poll(
              async () => {
                await page.evaluate(scaleText, factor);
                return page.evaluate(findLayoutFaults);
              },
              { message: `${name}, text × ${factor}`, timeout: 5_000 },
            )
            .toEqual([]);
        }
        const violations = await page.evaluate(
          async (runOnly) =>
            (await window.axe.run({ runOnly, resultTypes: ['violations'] })).violations,
          rules,
        );
        const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        expect.soft(found, name).toEqual([]);
      }
    });
  });
});

test('forms have one column up to 600 wide and two above, and the types share a line', async ({
  app,
  page,
}) => {
  await app.tap('Add expense');
  await app.button('Save').waitFor();
  const tops = await page
    .getByRole('radio')
    .evaluateAll((radios) => radios.map((radio) => radio.offsetTop));
  expect([tops.length, new Set(tops).size]).toEqual([5, 1]);

  const isSideBySide = async () =>
    (await app.picker('Expense class').boundingBox()).x >
    (await app.field('Currency').boundingBox()).x;
  await page.setViewportSize({ width: 601, height: 900 });
  await expect.poll(isSideBySide).toBe(true);
  await page.setViewportSize({ width: 600, height: 900 });
  await expect.poll(isSideBySide).toBe(false);
});

test('an open screen follows light and dark, and the camera is dark in both', async ({
  app,
  page,
}) => {
  const title = page.getByRole('heading', { name: 'Report' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(title).toHaveCSS('color', 'rgb(0, 0, 0)');
  await app.tap('Scan receipt');
  await expect(page.getByRole('main').last()).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});
