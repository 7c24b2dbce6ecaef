import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { expect, test as base } from '@playwright/test';
import { startTestBackend } from '@wildfire-map/testing/startTestBackend';
import { PageLink } from '../mobile/map-page/bridge/PageLink';
import { detectionAt, piecesAt, sceneOf } from '../mobile/map-page/testScenes';
import { appHtml, DELIVERY } from './support/MapPageHost';
import { hasWebKit, WebKitDriver } from './support/WebKitDriver';

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter. */
const test = base.extend({
  async webKit({}, use) {
    const blankPage = createServer((_request, response) => response.setHeader('content-type', 'text/html').end());
    await once(blankPage.listen(0, '127.0.0.1'), 'listening');
    const webKit = new WebKitDriver();
    try {
      await webKit.start();
      await webKit.call('/url', { url: `http://127.0.0.1:${blankPage.address().port}/` });
      await use(webKit);
    } finally {
      webKit.stop();
      blankPage.close();
    }
  },
  async backend({}, use) {
    const backend = await startTestBackend({ poll: false });
    await use(backend);
    await backend.stop();
  },
});

test.skip(!hasWebKit, "Needs WebKitGTK's driver and xvfb (Debian: webkit2gtk-driver xvfb xauth)");

test("the page draws and answers in WebKit, the iPhone's engine", async ({ webKit, backend }, testInfo) => {
  const fire = [0, 1, 2].map((confidence) => detectionAt(37.5, -6.5 + confidence * 0.01, { confidence }));
  const scene = sceneOf(piecesAt(fire), { look: { ...sceneOf([]).look, backendUrl: backend.url } });
  const link = new PageLink(scene, { lat: 37.5, lon: -6.5, zoom: 6 });
  const messages = [];
  const toPage = [];

  async function read() {
    for (const text of await webKit.run('return outbox.splice(0)')) {
      messages.push(link.receive(text, (reply) => toPage.push(reply)));
    }
    for (const text of toPage.splice(0)) await webKit.run(DELIVERY.ios(text));
    expect(messages.filter((message) => !message || message.type === 'error')).toEqual([]);
    return webKit.run('return window.mapProbe?.read()');
  }
  const shows = (layer) => webKit.run('return mapProbe.features(arguments[0]).length > 0', layer);

  await webKit.run(
    `window.outbox = [];
     window.ReactNativeWebView = { postMessage: (text) => outbox.push(text) };
     document.write(arguments[0]);
     document.close();`,
    await appHtml(backend.url),
  );
  await expect.poll(read).toMatchObject({ idle: true, marks: [{ label: '3', high: 1 }] });
  expect(await shows('outline-land')).toBe(true);
  writeFileSync(testInfo.outputPath('webkit.png'), await webKit.call('/screenshot'), 'base64');

  await webKit.click((await read()).marks[0]);
  await expect.poll(read).toMatchObject({ idle: true, camera: { zoom: 11 } });

  link.show({ ...scene, look: { ...scene.look, style: 'hybrid' } });
  link.move({ kind: 'ease', to: { lat: 37.5, lon: -6.49, zoom: 13 } });
  await expect.poll(read).toMatchObject({ idle: true, camera: { zoom: 13 } });
  await expect.poll(() => shows('footprint-fill')).toBe(true);

  await webKit.click((await read()).marks.find(({ id }) => id === fire[1].id));
  await expect.poll(async () => (await read(), messages)).toContainEqual({ type: 'detectionTap', detection: fire[1] });
});
