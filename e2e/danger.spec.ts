import { fireRows, NOON, SEVILLE } from './support/fireRows';
import { expect, test } from './support/mapTest';

const DATA = { now: NOON, rows: fireRows(12, SEVILLE, 0.8), settings: { DANGER_WIDTH: '1024' } };

test('tomorrow’s danger draws under the other layers, through a new style, theme and launch', async ({
  page,
  map,
  openApp,
}, testInfo) => {
  test.slow();
  await map.startAt({ ...SEVILLE, zoom: 4 });
  await openApp(DATA);
  await page.getByRole('button', { name: 'Layers' }).tap();
  await page.getByRole('switch', { name: /^Burned areas/ }).tap();
  await page.getByRole('switch', { name: /^Fire danger/ }).tap();
  const tile = page.waitForResponse(/danger\/tomorrow\/.*png/);
  await page.getByRole('radio', { name: 'Tomorrow' }).tap();
  expect((await tile).status()).toBe(200);
  await expect(page.getByTestId('danger-legend')).toContainText('Valid for 15 August 2026');
  await expect(page.getByTestId('danger-legend').getByRole('listitem')).toHaveCount(6);

  async function expectDrawn(name: string, ground: string): Promise<void> {
    const { layers } = await map.settled();
    const order = [ground, 'danger', 'burned-fill', 'references'];
    expect(layers.filter((id) => order.includes(id))).toEqual(order);
    expect(await map.total()).toBe(12);
    await page.screenshot({ path: testInfo.outputPath(`${name}.png`), scale: 'css' });
  }
  await expectDrawn('standard', 'earth');
  await page.getByRole('radio', { name: 'Hybrid' }).tap();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectDrawn('hybrid', 'imagery');
  await page.reload();
  await expectDrawn('relaunched', 'imagery');

  await map.goOffline();
  await page.reload();
  await expect(page.getByText(/Fire danger tomorrow, 15 Aug\s+Stale/)).toBeVisible();
  await expectDrawn('offline', 'imagery');
});

test('Tomorrow is disabled until it is issued', async ({ page, openApp }) => {
  const backend = await openApp({ now: NOON, poll: false });
  backend.standIns.fail(['danger', '2026-08-15'], 'empty');
  await backend.poll();
  await page.getByRole('button', { name: 'Layers' }).tap();
  await page.getByRole('switch', { name: /^Fire danger/ }).tap();
  await expect(page.getByRole('radio', { name: 'Tomorrow' })).toBeDisabled();
  await expect(page.getByTestId('danger-legend')).toContainText('Not yet available');
  await expect(page.getByTestId('danger-legend')).toContainText('Valid for 14 August 2026');
});
