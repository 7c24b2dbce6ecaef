import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { packagePath } from '@wildfire-map/server/paths';
import { crashReport } from '@wildfire-map/testing/reports';
import { serverTraces } from '@wildfire-map/testing/serverTraces';
import type { TestBackend } from '@wildfire-map/testing/startTestBackend';
import { expectAccessible } from './support/accessibility';
import { CANARY, CANARY_DATA } from './support/canarySteps';
import { acceptDisclaimer } from './support/fixtures';
import { expect, test } from './support/mapTest';
import { YourData } from './support/YourData';

async function operatorCommand({ dataDir }: TestBackend): Promise<string> {
  const command = ['--import', 'tsx', packagePath('server/src/cli.ts'), 'diagnostics'];
  return (await promisify(execFile)(process.execPath, command, { env: { ...process.env, DATA_DIR: dataDir } })).stdout;
}

test('a crash reaches the operator, and is gone after an opt-out made offline', async ({ page, openApp, map }) => {
  const app = new YourData(page);
  const backend = await openApp(CANARY_DATA);
  await map.settled();
  await app.openTab('Settings');
  await app.setOptIn(true);
  await app.crashAndRecover('Invalid number format for Cabin');
  await expect.poll(() => operatorCommand(backend)).toContain('1.0.0  RangeError: invalid number format for _');

  await map.goOffline();
  await app.open();
  await app.setOptIn(false);
  await expect(app.pendingErasure).toBeVisible();
  await page.reload();
  await app.open();
  await expect(app.pendingErasure).toBeVisible();
  expect(serverTraces(backend).includes('invalid number format')).toBe(true);

  await map.goOnline();
  await expect(app.pendingErasure).toBeHidden({ timeout: 90_000 });
  expect(await operatorCommand(backend)).toMatch(/^No reports are stored/);
  expect(serverTraces(backend).includes('invalid number format')).toBe(false);
  expect(await app.stored()).not.toHaveProperty(['store:diagnostics']);
});

test.describe(() => {
  test.use({ geolocation: { latitude: CANARY.lat, longitude: CANARY.lon }, permissions: ['geolocation'] });

  test('"Erase everything" goes back to first launch, offline too, and still erases on the server', async ({
    page,
    openApp,
    map,
  }) => {
    const app = new YourData(page);
    const backend = await openApp(CANARY_DATA);
    const firstView = (await map.settled()).camera;
    await app.openTab('Settings');
    await app.setOptIn(true);
    await app.openTab('Map');
    await app.button('Locate me').tap();
    await expect.poll(async () => (await map.read()).camera.lon).toBeCloseTo(CANARY.lon, 3);
    await page.getByRole('radio', { name: '7 d' }).tap();
    await map.settled();
    await app.open();
    await app.button('Reports').tap();
    await app.button('Send now').tap();
    await expect.poll(() => serverTraces(backend).includes('windowChanged')).toBe(true);
    await app.back();

    await app.button('Erase everything').tap();
    await app.button('Cancel').tap();
    await expect(app.optIn).toBeChecked();
    await map.goOffline();
    await app.eraseEverything();
    expect((await map.settled()).camera).toEqual(firstView);
    // The map has opened again, on the whole world.
    const { 'store:camera': camera, ...stored } = await app.stored();
    expect(JSON.parse(camera ?? '{}').data?.zoom ?? 0).toBeLessThan(2);
    expect(Object.keys(stored)).toEqual(['store:diagnostics']);
    expect(JSON.parse(stored['store:diagnostics']).data).toMatchObject({ id: null, lastSent: [], waiting: [] });

    await map.goOnline();
    await page.reload();
    await acceptDisclaimer(page);
    await expect(page.getByRole('radio', { name: '24 h' })).toBeChecked();
    await expect.poll(() => serverTraces(backend).includes('windowChanged')).toBe(false);
  });
});

test('clearing the cache leaves the settings', async ({ page, openApp, map }) => {
  const app = new YourData(page);
  await openApp(CANARY_DATA);
  await map.settled();
  await app.open();
  await expect(app.button('Cached map data')).toContainText(/\d\s(kB|bytes)/);
  await map.goOffline();
  await app.button('Clear cached map data').tap();
  await expect(app.button('Cached map data')).toContainText('Nothing');
  expect(Object.keys(await app.stored()).sort()).toEqual(['store:camera', 'store:preferences']);
});

test('the disclaimer and About link to "Your data", and the disclaimer waits', async ({ page, openApp }) => {
  const app = new YourData(page);
  await openApp({ ...CANARY_DATA, acceptDisclaimer: false });
  await page.getByRole('link', { name: 'Your data' }).tap();
  await expect(app.optIn).not.toBeChecked();
  await app.back();
  await acceptDisclaimer(page);
  await app.openTab('Settings');
  await app.button('About').tap();
  await app.button('Your data').tap();
  await expect(app.button('Export my data')).toBeVisible();
});

test('the map page can neither reach another server nor leave for one', async ({
  page,
  openApp,
  startBackend,
  map,
}) => {
  await openApp(CANARY_DATA);
  const other = await startBackend({ poll: false });
  let reached = 0;
  other.backend.app.server.on('request', () => reached++);
  const frame = await map.frame();
  const outcomes = await frame.evaluate(async (url) => {
    const image = Object.assign(new Image(), { src: url });
    return (await Promise.allSettled([fetch(url), image.decode()]))
      .map(({ status }) => status)
      .concat(String(open(url)) as never);
  }, `${other.url}/status`);
  expect(outcomes).toEqual(['rejected', 'rejected', 'null']);

  const blocked = page.waitForEvent('console', (message) => message.text().includes('frame-src'));
  await frame.evaluate((url) => location.assign(url), `${other.url}/status`);
  await blocked;
  expect(reached).toBe(0);
});

test('the map keeps loading while bad reports flood the backend', async ({ page, openApp, map }) => {
  const backend = await openApp(CANARY_DATA);
  const valid = () => JSON.stringify({ id: crypto.randomUUID(), reports: [crashReport()] });
  const bodies = [
    valid,
    () => '{"id":',
    () => JSON.stringify({ reports: Array(15_000).fill({}) }),
    () => ' '.repeat(70_000),
  ];
  const statuses = new Set<number>();
  let isFlooding = true;
  const flood = bodies.map(async (body) => {
    while (isFlooding) {
      const headers = { 'content-type': 'application/json' };
      const reply = await fetch(`${backend.url}/diagnostics`, { method: 'POST', headers, body: body() });
      await reply.text();
      statuses.add(reply.status);
    }
  });
  await expect.poll(() => statuses.has(429)).toBe(true);
  const cell = page.waitForResponse(/cells\/detections\/168/);
  await page.getByRole('radio', { name: '7 d' }).tap();
  expect((await cell).status()).toBe(200);
  await expect.poll(() => map.total()).toBe(3);
  isFlooding = false;
  await Promise.all(flood);
  expect([...statuses].sort()).toEqual([200, 400, 413, 429]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 640 } });

    test('axe finds nothing serious on "Your data"', async ({ page, openApp }) => {
      const app = new YourData(page);
      await openApp(CANARY_DATA);
      await app.openTab('Settings');
      await app.setOptIn(true);
      await app.openTab('Places');
      await app.open();
      await expectAccessible(page);
      await app.button('Reports').tap();
      await app.button('Places opened').tap();
      await expect(page.getByText('"event": "placesOpened"')).toBeVisible();
      await expectAccessible(page);
      await app.back();
      await app.button('Report queue').tap();
      await expect(page.getByText('Stored now')).toBeVisible();
      await expectAccessible(page);
    });
  });
}
