import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { unpackDetection } from '@wildfire-map/core/cells/packedDetection';
import { detectionAt, piecesAt, sceneOf } from '../testScenes';
import { BACKEND_PLACEHOLDER, pageHtml } from './pageHtml';
import { PageLink } from './PageLink';
import { readPageMessage } from './pageMessage';
import { SceneDecoder } from './SceneDecoder';

const cells = piecesAt(
  [-120, -60, 0, 60, 120].map((lon) => detectionAt(10, lon)),
  4,
);

function startPage(link) {
  const decoder = new SceneDecoder();
  const page = { received: [], scene: null };
  link.receive('{"type":"ready"}', (text) => {
    const message = JSON.parse(text);
    page.received.push(message);
    if (message.change) page.scene = decoder.decode(message.change);
  });
  return page;
}

describe('PageLink', () => {
  it('keeps the page equal to the app through any changes and restarts', () => {
    const step = fc.record({
      pieces: fc.shuffledSubarray(cells),
      selection: fc.option(fc.record({ id: fc.string({ unit: 'binary' }), lat: fc.nat(90), lon: fc.nat(180) })),
      restart: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(step), (steps) => {
        const link = new PageLink(sceneOf([]), null);
        let page = startPage(link);
        for (const { pieces, selection, restart } of steps) {
          if (restart) link.disconnect();
          link.show(sceneOf(pieces, { selection }));
          if (restart) page = startPage(link);
          expect(page.scene).toEqual(sceneOf(pieces, { selection }));
        }
      }),
      { seed: 12 },
    );
  });

  it('sends only the slices and cells that are new', () => {
    const link = new PageLink(sceneOf(cells.slice(0, 2)), null);
    const page = startPage(link);
    link.show(sceneOf(cells.slice(0, 2)));
    link.show(sceneOf(cells.slice(1, 3)));
    expect(page.received).toHaveLength(2);
    expect(Object.keys(page.received[1].change.slices)).toEqual(['detections']);
    expect(Object.values(page.received[1].change.cells)).toEqual([cells[2].data]);
  });

  it('holds the last move back until the page is ready', () => {
    const link = new PageLink(sceneOf([]), null);
    const last = { kind: 'fit', box: [0, 0, 1, 1] };
    link.move({ kind: 'ease', to: { lat: 1, lon: 2 } });
    link.move(last);
    expect(startPage(link).received.slice(1)).toEqual([{ type: 'camera', command: last }]);
  });
});

describe('readPageMessage', () => {
  it('refuses rubbish without throwing', () => {
    const rubbish = fc.oneof(fc.anything(), fc.string(), fc.json());
    fc.assert(
      fc.property(rubbish, (text) => readPageMessage(text) === null),
      { seed: 13, numRuns: 500 },
    );
  });

  it('lets no damaged detection through that the app could not unpack', () => {
    const whole = detectionAt(1, 2);
    fc.assert(
      fc.property(
        fc.constantFrom(...Object.keys(whole)),
        fc.oneof(fc.jsonValue(), fc.maxSafeInteger(), fc.nat(120)),
        (field, value) => {
          const message = readPageMessage(
            JSON.stringify({ type: 'detectionTap', detection: { ...whole, [field]: value } }),
          );
          if (message) expect(Object.values(unpackDetection(message.detection))).not.toContain(undefined);
        },
      ),
      { seed: 14, numRuns: 1000 },
    );
  });
});

it.each([
  ['https://fires.example/api', 'https://fires.example'],
  ['http://192.168.1.4:8080', 'http://192.168.1.4:8080'],
  ['http://a.example; script-src *', ''],
  ['http://a.example"><script>', ''],
])('writes %s into the policy as "%s"', (url, origin) => {
  expect(pageHtml(BACKEND_PLACEHOLDER, url)).toBe(origin);
});
