import { expect, type Page } from '@playwright/test';
import type { Camera } from '../../mobile/map-page/bridge/appMessage';
import { pageHtml } from '../../mobile/map-page/bridge/pageHtml';
import { PageLink } from '../../mobile/map-page/bridge/PageLink';
import type { PageMessage } from '../../mobile/map-page/bridge/pageMessage';
import type { Scene } from '../../mobile/map-page/bridge/scene';
import { buildPage } from '../../mobile/map-page/buildPage';
import type { MapReading } from '../../mobile/map-page/probe';

/** The scripts that react-native-webview runs in the page for `postMessage`. */
export const DELIVERY = {
  android: (text: string) => `document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: text })}))`,
  ios: (text: string) => `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: text })}))`,
};

let built: Promise<string> | undefined;

/** The HTML that the app puts in its WebView. */
export const appHtml = async (backendUrl: string): Promise<string> =>
  pageHtml(await (built ??= buildPage()), backendUrl);

/** Plays the WebView: it loads the app's own HTML, and talks to it through the app's own link. */
export class MapPageHost {
  readonly link: PageLink;
  readonly messages: PageMessage[] = [];
  private delivered: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly page: Page,
    public scene: Scene,
    camera: Camera | null,
    private readonly platform: keyof typeof DELIVERY = 'android',
  ) {
    this.link = new PageLink(scene, camera);
  }

  /** Loads the page; again, as after the system has killed it. */
  async load(): Promise<void> {
    const { page, link } = this;
    if (this.messages.length === 0) await page.exposeFunction('toApp', (text: string) => this.receive(text));
    link.disconnect();
    // A blank document at the backend's address, as the WebView's `baseUrl` gives, whether or not the backend is up.
    const baseUrl = `${this.scene.look.backendUrl}/`;
    await page.route(baseUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
    await page.goto(baseUrl);
    await page.evaluate('window.ReactNativeWebView = { postMessage: window.toApp }; null');
    await page.setContent(await appHtml(this.scene.look.backendUrl));
  }

  show(change: Partial<Scene>): void {
    this.scene = { ...this.scene, ...change };
    this.link.show(this.scene);
  }

  sent<Type extends PageMessage['type']>(type: Type): Extract<PageMessage, { type: Type }>[] {
    return this.messages.filter((message): message is Extract<PageMessage, { type: Type }> => message.type === type);
  }

  async read(): Promise<MapReading | undefined> {
    await this.delivered;
    return this.page.evaluate(() => window.mapProbe?.read());
  }

  async settled(): Promise<MapReading> {
    await expect.poll(async () => (await this.read())?.idle, { intervals: [50], timeout: 45_000 }).toBe(true);
    return this.page.evaluate(() => window.mapProbe.read());
  }

  features(layer: string): Promise<Record<string, unknown>[]> {
    return this.page.evaluate((id) => window.mapProbe.features(id), layer);
  }

  private receive(text: string): void {
    const message = this.link.receive(text, (reply) => {
      // A test can end, and its page close, with a message still on its way.
      this.delivered = this.page.evaluate(DELIVERY[this.platform](reply)).catch(() => {});
    });
    this.messages.push(message ?? { type: 'error', error: { kind: 'script', message: `Refused: ${text}` } });
  }
}
