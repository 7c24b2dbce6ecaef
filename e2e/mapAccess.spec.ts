import { enlargeText, expectAccessible } from './support/accessibility';
import { fireRows, NOON, SEVILLE } from './support/fireRows';
import { expect, test } from './support/mapTest';

const NARROW = { width: 320, height: 568 };
const SETUPS = {
  'a narrow phone in French, dark': { use: { viewport: NARROW, locale: 'fr-FR', colorScheme: 'dark' } },
  'text at 200%': { use: {}, largeText: true },
  'a tablet': { use: { viewport: { width: 1180, height: 820 } } },
} as const;

for (const [name, setup] of Object.entries(SETUPS)) {
  test.describe(name, () => {
    test.use(setup.use);

    test('the map, its sheets and its list stay accessible', async ({ page, map, openApp }, info) => {
      const button = (label: RegExp) => page.getByRole('button', { name: label });
      const close = () => button(/^(Close|Fermer)$/).tap();
      async function check(state: string) {
        await map.settled();
        await page.screenshot({ path: info.outputPath(`${state}.png`) });
        await expectAccessible(page);
      }

      if ('largeText' in setup) await enlargeText(page);
      await map.startAt({ ...SEVILLE, zoom: 11.2 });
      await openApp({ now: NOON, rows: fireRows(30, SEVILLE, 0.004) });
      await map.tap(await map.markNearest(SEVILLE, 'badge'));
      await expect(page.getByTestId('cluster-sheet')).toBeVisible();
      await check('cluster');
      await close();

      await button(/^(Layers|Couches)$/).tap();
      await check('menu');
      await close();
      await button(/^(Locate me|Me localiser)$/).tap();
      await expect(page.getByRole('dialog')).toBeVisible();
      await check('location');
      await close();

      await map.goOffline();
      await map.banner.tap();
      await check('satellites');
      await close();
      await button(/^(Show as a list|Afficher la liste)$/).tap();
      await check('list');
      await button(/^(Show the map|Afficher la carte)$/).tap();
      await page.getByRole('radio', { name: '48 h' }).tap();
      await expect(button(/^(Retry|Réessayer)$/)).toBeVisible();
      await check('offline');
    });
  });
}
