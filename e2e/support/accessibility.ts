import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const CONTROLS = ['button', 'link', 'radio', 'switch', 'tab'].map((role) => `[role=${role}]`).join();

/** Call before opening the app. It does what a browser's font size setting of 200% does. */
export async function enlargeText(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

const smallTargets = (page: Page): Promise<string[]> =>
  page.locator(CONTROLS).evaluateAll((controls) =>
    controls.flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      const name = control.getAttribute('aria-label') ?? control.textContent;
      return width > 0 && Math.round(Math.min(width, height)) < 44 ? [`${name}: ${width} x ${height}`] : [];
    }),
  );

const textOffScreen = (page: Page): Promise<(string | null)[]> =>
  page.locator('[dir=auto]:visible').evaluateAll((texts) =>
    texts
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > document.documentElement.clientWidth + 1;
      })
      .map((text) => text.textContent),
  );

/** No serious axe violation, no target under 44 pt, and no text off the side of the screen. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  // The map's frame is a canvas, and the list stands in for it.
  const { violations } = await new AxeBuilder({ page }).exclude('[data-testid=map-frame]').analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(serious, 'axe violations').toEqual([]);
  expect.soft(await smallTargets(page), 'targets under 44 pt').toEqual([]);
  expect.soft(await textOffScreen(page), 'text off the screen').toEqual([]);
}
