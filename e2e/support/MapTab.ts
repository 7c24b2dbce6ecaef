import { expect, type Frame, type Locator, type Page } from '@playwright/test';
import { distanceKm, type LatLon } from '@wildfire-map/core/geo';
import type { DrawnMark, MapReading } from '../../mobile/map-page/probe';
import type { Point, Touch } from './Touch';

export type Camera = MapReading['camera'];

const MAX_DIVES = 20;
const STILL_MS = 350;

/** The Map tab as a user has it: what is drawn, and a finger to tap it with. */
export class MapTab {
  readonly banner: Locator;
  readonly detailSheet: Locator;

  constructor(
    private readonly page: Page,
    private readonly touch: Touch,
  ) {
    this.banner = page.getByTestId('data-banner');
    this.detailSheet = page.getByTestId('detection-sheet');
  }

  /** Call before opening the app. It opens as if it had been left at this camera. */
  async startAt(camera: Camera): Promise<void> {
    await this.page.addInitScript(
      (stored) => {
        if (window === window.top && !localStorage.getItem('store:camera'))
          localStorage.setItem('store:camera', stored);
      },
      JSON.stringify({ version: 1, data: camera }),
    );
  }

  async frame(): Promise<Frame> {
    const frame = await (await this.page.getByTestId('map-frame').elementHandle())?.contentFrame();
    if (!frame) throw new Error('The map has no frame');
    await expect.poll(() => frame.evaluate(() => 'mapProbe' in window).catch(() => false)).toBe(true);
    return frame;
  }

  async read(): Promise<MapReading> {
    return (await this.frame()).evaluate(() => window.mapProbe.read());
  }

  /** The map once it is at rest, with nothing loading. */
  async settled(): Promise<MapReading> {
    let reading = await this.read();
    await expect(async () => {
      const before = JSON.stringify(reading);
      await this.page.waitForTimeout(STILL_MS);
      reading = await this.read();
      expect(reading.idle && JSON.stringify(reading) === before, 'the map is at rest').toBe(true);
      expect(await this.banner.locator('[role=progressbar]').count(), 'spinners').toBe(0);
    }).toPass({ intervals: [0], timeout: 60_000 });
    return reading;
  }

  /** What the badges and dots on screen add up to. */
  async total(): Promise<number> {
    return (await this.read()).marks.reduce((sum, { count }) => sum + count, 0);
  }

  async markNearest({ lat, lon }: LatLon, kind?: DrawnMark['kind']): Promise<DrawnMark> {
    const away = (mark: DrawnMark) => distanceKm(lat, lon, mark.lat, mark.lon);
    const { marks } = await this.settled();
    const [mark] = marks.filter((one) => !kind || one.kind === kind).sort((a, b) => away(a) - away(b));
    if (!mark) throw new Error(`No ${kind ?? 'mark'} is drawn`);
    return mark;
  }

  tap({ x, y }: Point): Promise<void> {
    return this.touch.tap({ x, y });
  }

  /** Taps the mark nearest to a place, down through clusters and their lists, until a Detail sheet is open. */
  async openDetectionNear(place: LatLon): Promise<Locator> {
    const list = this.page.getByTestId('cluster-sheet');
    for (let dive = 0; dive < MAX_DIVES; dive++) {
      const mark = await this.markNearest(place);
      if (await this.detailSheet.isVisible()) return this.detailSheet;
      if (await list.isVisible()) await list.getByTestId('detection-row').first().tap();
      else await this.tap(mark);
    }
    throw new Error('No Detail sheet opened');
  }

  /** Cuts the app off from its backend. Its own files still load, as they do on a phone that has it installed. */
  async goOffline(): Promise<void> {
    await this.page.context().route(isBackendCall, (route) => route.abort('internetdisconnected'));
  }

  async goOnline(): Promise<void> {
    await this.page.context().unroute(isBackendCall);
  }
}

const isBackendCall = ({ pathname }: URL): boolean =>
  /^\/(cells|status|detections|weather|basemap|burned|danger|stats|diagnostics)(\/|$)/.test(pathname);
