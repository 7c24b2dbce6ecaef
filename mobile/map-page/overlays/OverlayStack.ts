import type { StyleSpecification } from 'maplibre-gl';
import type { Scene } from '../bridge/scene';
import type { GeoData, Overlay, OverlayStyle } from './Overlay';

interface Drawn {
  inputs: unknown[];
  style: OverlayStyle | null;
  data: Record<string, GeoData>;
}

export interface OverlayChanges {
  restyled: boolean;
  /** GeoJSON sources whose features are new. */
  data: [source: string, GeoData][];
}

/** Keeps what each overlay draws, and lays it into any base style. */
export class OverlayStack {
  private readonly drawn = new Map<Overlay, Drawn>();

  constructor(private readonly overlays: readonly Overlay[]) {}

  /** Those that draw something, the highest first. */
  get shown(): Overlay[] {
    return this.overlays.filter((overlay) => this.drawn.get(overlay)?.style).reverse();
  }

  update(scene: Scene, isCloseUp: boolean): OverlayChanges {
    const changes: OverlayChanges = { restyled: false, data: [] };
    for (const overlay of this.overlays) {
      const before = this.drawn.get(overlay);
      const isResting = overlay.closeUpOnly && !isCloseUp;
      const inputs = [scene.look, isResting, ...(isResting ? [] : overlay.inputs(scene))];
      if (before && inputs.every((input, index) => input === before.inputs[index])) continue;

      const style = overlay.style(scene);
      const data = (style && !isResting && overlay.data?.(scene)) || {};
      this.drawn.set(overlay, { inputs, style, data });
      changes.restyled ||= JSON.stringify(style) !== JSON.stringify(before?.style);
      for (const [id, source] of Object.entries(style?.sources ?? {})) {
        if (source.type === 'geojson' && data[id] !== before?.data[id])
          changes.data.push([id, data[id] ?? source.data]);
      }
    }
    return changes;
  }

  /** The base style with the overlays in it, their `layers` under the layer `anchor`. */
  layInto(base: StyleSpecification, anchor: string): StyleSpecification {
    const drawn = [...this.drawn.values()];
    const sources = { ...base.sources };
    for (const { style, data } of drawn) {
      for (const [id, source] of Object.entries(style?.sources ?? {})) {
        sources[id] = source.type === 'geojson' && data[id] ? { ...source, data: data[id] } : source;
      }
    }
    const found = base.layers.findIndex(({ id }) => id === anchor);
    const at = found < 0 ? base.layers.length : found;
    const layers = [
      ...base.layers.slice(0, at),
      ...drawn.flatMap(({ style }) => style?.layers ?? []),
      ...base.layers.slice(at),
      ...drawn.flatMap(({ style }) => style?.topLayers ?? []),
    ];
    return { ...base, sources, layers };
  }
}
