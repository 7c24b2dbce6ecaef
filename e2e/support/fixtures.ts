import { test as base, expect, type Page } from '@playwright/test';
import { WEB_ROOT } from '@wildfire-map/server/paths';
import { startTestBackend, type TestBackend, type TestBackendOptions } from '@wildfire-map/testing/startTestBackend';
import { Touch } from './Touch';

export interface AppOptions extends TestBackendOptions {
  /** False leaves the first launch's disclaimer on screen. */
  acceptDisclaimer?: boolean;
}

interface Fixtures {
  /** A real backend on stand-in providers, which serves the web app and is stopped when the test ends. */
  startBackend(options?: TestBackendOptions): Promise<TestBackend>;
  /** Starts such a backend and opens a fresh install of the app on it. */
  openApp(options?: AppOptions): Promise<TestBackend>;
  touch: Touch;
  /** Uncaught errors and requests to anything but the backend. Any that is left here fails the test. */
  problems: string[];
}

export async function acceptDisclaimer(page: Page): Promise<void> {
  const button = page.getByRole('button', { name: /^(I understand|J.ai compris)$/ });
  await button.tap();
  await expect(button).toBeHidden();
}

export const test = base.extend<Fixtures>({
  problems: [
    async ({ page }, use) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  async startBackend({ page, context, problems }, use) {
    const backends: TestBackend[] = [];
    context.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      const foreign = protocol.startsWith('http') && !backends.some(({ url }) => url === origin);
      if (foreign) problems.push(`A request went to another origin: ${request.url()}`);
    });
    await use(async (options) => {
      const backend = await startTestBackend({ webRoot: WEB_ROOT, ...options });
      backends.push(backend);
      return backend;
    });
    // The page may stay open for its screenshot, but what it does without a backend is no part of the test.
    page.removeAllListeners('pageerror');
    await Promise.all(backends.map((backend) => backend.stop()));
  },

  async openApp({ page, startBackend }, use) {
    await use(async (options = {}) => {
      const backend = await startBackend(options);
      await page.goto(backend.url);
      if (options.acceptDisclaimer !== false) await acceptDisclaimer(page);
      return backend;
    });
  },

  async touch({ page, context }, use) {
    await use(new Touch(await context.newCDPSession(page)));
  },
});

export { expect };
