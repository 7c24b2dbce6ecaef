import { xToLon, yToLat } from '@wildfire-map/core/grid';
import type { Map as MapLibre } from 'maplibre-gl';
import type { CameraCommand } from '../bridge/appMessage';
import type { MapView } from '../bridge/pageMessage';
import type { Scene } from '../bridge/scene';
import { aim } from './aim';
import { bboxOf, toLatLon, toScreen, toWorld, type Size, type Viewport } from './viewport';

const REPORT_EVERY_MS = 250;
const EASE_MS = 450;
const FLIGHT_MS = 1000;

type CameraScene = Pick<Scene, 'insets' | 'reducedMotion'>;

/** Carries out the app's commands, and reports where the map is. */
export class MapCamera {
  /** The command being carried out, and a point to bring into sight after it. */
  private running: CameraCommand | null = null;
  private next: CameraCommand | null = null;
  private reportedAt = 0;

  constructor(
    private readonly map: MapLibre,
    private readonly size: Size,
    private scene: CameraScene,
    private readonly onView: (view: MapView) => void,
  ) {
    map.on('movestart', () => (this.reportedAt = performance.now()));
    map.on('move', () => {
      if (performance.now() - this.reportedAt >= REPORT_EVERY_MS) this.report(false);
    });
    map.on('moveend', () => {
      this.running = null;
      // Not from inside MapLibre's own event: a move that was cut short is about to be followed by another.
      queueMicrotask(() => this.arrive());
    });
    for (const gesture of ['touchstart', 'mousedown', 'wheel'] as const) map.on(gesture, () => (this.next = null));
  }

  get viewport(): Viewport {
    const { lat, lng } = this.map.getCenter();
    // An animation to zoom 12 can end a rounding error short of it.
    const zoom = Math.round(this.map.getZoom() * 1e9) / 1e9;
    return { ...toWorld({ lat, lon: lng }), zoom, ...this.size };
  }

  show(scene: CameraScene): void {
    const insetsChanged = scene.insets !== this.scene.insets;
    this.scene = scene;
    if (insetsChanged && this.running) this.start(this.running);
  }

  run(command: CameraCommand): void {
    this.next = command.kind === 'keepInSight' && this.map.isMoving() ? command : null;
    if (!this.next) this.start(command);
  }

  report(settled: boolean): void {
    const view = this.viewport;
    this.reportedAt = performance.now();
    this.onView({ ...toLatLon(view), zoom: view.zoom, bbox: bboxOf(view), settled });
  }

  private arrive(): void {
    if (this.map.isMoving()) return;
    this.report(true);
    if (this.next) this.run(this.next);
  }

  private start(command: CameraCommand): void {
    const from = this.viewport;
    const to = aim(command, from, this.scene.insets);
    if (to === from) return;

    const pixel = toScreen({ ...from, zoom: Math.min(from.zoom, to.zoom) }, to);
    const isFar = Math.hypot(pixel.x - from.width / 2, pixel.y - from.height / 2) > from.height;
    const move = {
      center: { lng: xToLon(to.x), lat: yToLat(to.y) },
      zoom: to.zoom,
      duration: isFar || Math.abs(to.zoom - from.zoom) > 4 ? FLIGHT_MS : EASE_MS,
    };
    if (this.scene.reducedMotion) this.map.jumpTo(move);
    else if (isFar) this.map.flyTo(move);
    else this.map.easeTo(move);
    this.running = this.map.isMoving() ? command : null;
  }
}
