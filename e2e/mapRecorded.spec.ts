import { hasSharedData, sharedData } from '@wildfire-map/testing/sharedData';
import { expect, test } from './support/mapTest';

test.skip(!hasSharedData, 'needs the recorded data');

const TRIMMED = 'high and nominal confidence only';

test('taps lead from the world to one dot of the large fire near Seville', async ({ page, map, openApp }) => {
  const fire = { lat: 37.5, lon: -6.5 };
  await openApp({ replay: [sharedData('iberia-2026')], now: '2026-08-14T00:00Z' });
  await expect(map.banner).toContainText('Recorded data');
  await expect.poll(() => map.total()).toBe(1382);

  for (let { camera } = await map.settled(); camera.zoom < 12; { camera } = await map.settled()) {
    const zoomIn = page.getByRole('button', { name: 'Zoom in' });
    await ((await zoomIn.isVisible()) ? zoomIn.tap() : map.tap(await map.markNearest(fire, 'badge')));
  }
  const sheet = await map.openDetectionNear(fire);
  await expect(sheet).toContainText(/37\.\d{5}, -6\.\d{5}/);
  await expect(sheet).toContainText('5,948');
});

test('the whole world adds up in 24 h and 48 h', async ({ page, map, openApp }) => {
  await openApp({ replay: [sharedData('world-2026')], now: '2026-07-29T12:30Z' });
  await expect.poll(() => map.total()).toBe(59_892);
  await page.getByRole('radio', { name: '48 h' }).tap();
  await expect.poll(() => map.total()).toBe(117_513);
  await expect(map.banner).not.toContainText(TRIMMED);
});

test('the whole world adds up in 7 d, without low confidence and with the note', async ({ page, map, openApp }) => {
  await openApp({ replay: [sharedData('world-2026')], now: '2026-08-03T12:00Z' });
  await page.getByRole('radio', { name: '7 d' }).tap();
  await expect.poll(() => map.total()).toBe(269_097);
  await expect(map.banner).toContainText(TRIMMED);
  await page.getByRole('button', { name: 'Show as a list' }).tap();
  await expect(page.getByTestId('view-list')).toContainText('269,097 detections');
});
