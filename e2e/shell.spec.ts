import { enlargeText, expectAccessible } from './support/accessibility';
import { acceptDisclaimer, expect, test } from './support/fixtures';

const BACKEND = { now: '2026-08-14T00:00:00Z', rows: [] };

test('the disclaimer shows once, and only "I understand" dismisses it', async ({ page, openApp, touch }) => {
  await openApp({ ...BACKEND, acceptDisclaimer: false });
  const disclaimer = page.getByRole('dialog', { name: 'Before you start' });
  for (const point of ['thermal anomaly', 'are estimates', 'hidden by cloud', 'follow the authorities']) {
    await expect(disclaimer).toContainText(point);
  }
  await expect(disclaimer.getByRole('button')).toHaveText(['I understand']);
  await page.keyboard.press('Escape');
  await touch.tap({ x: 195, y: 10 });
  await expectAccessible(page);
  await acceptDisclaimer(page);

  await page.reload();
  await expect(page.getByRole('tab')).toHaveText([/Map/, /Statistics/, /Places/, /Settings/]);
  await expect(disclaimer).toBeHidden();
});

test('French applies at once, to dates too, and survives a relaunch', async ({ page, openApp }) => {
  await openApp(BACKEND);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByText('Not asked yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Language' }).tap();
  await page.getByRole('radio', { name: 'Français' }).tap();
  await expect(page.getByRole('heading', { name: 'Langue' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Retour' }).tap();
  await expect(page.getByText(/^\d+ [a-zéû]+ 20\d\d$/)).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Réglages' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('a setting can be changed with the keyboard alone', async ({ page, openApp }) => {
  await openApp(BACKEND);
  await page.getByRole('tab', { name: 'Settings' }).press('Enter');
  await page.getByRole('button', { name: 'Units' }).press('Enter');
  await page.getByRole('radio', { name: 'Imperial' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});

test.describe('on a small French phone in the dark, with text at 200%', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'fr-FR', colorScheme: 'dark' });

  test('the disclaimer, Settings and About hold up', async ({ page, openApp }) => {
    await enlargeText(page);
    await openApp({ ...BACKEND, acceptDisclaimer: false });
    await expect(page.getByText('J’ai compris')).toHaveCSS('font-size', '32px');
    await expectAccessible(page);
    await acceptDisclaimer(page);

    await page.getByRole('tab', { name: 'Réglages' }).tap();
    await expect(page.getByRole('button', { name: 'Langue' })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'À propos' }).tap();
    await expect(page.getByRole('button', { name: 'NASA FIRMS' })).toBeVisible();
    await expectAccessible(page);
  });
});
