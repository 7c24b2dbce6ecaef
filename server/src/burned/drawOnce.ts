import type { Box } from '@wildfire-map/core/burned/rings';
import { BURNED_SOURCES, type BurnedSource } from './burnedSources';
import type { Outline } from './outline';
import { OutlineIndex } from './OutlineIndex';
import { isMappedBy } from './sameFire';

const reachesEdge = ({ boxes }: Outline, [west, south, east, north]: Box): boolean =>
  boxes.some((box) => box[0] <= west || box[1] <= south || box[2] >= east || box[3] >= north);

/** An outline on the seam between two GWIS regions comes with both. The later, then the larger, is kept. */
function onceAcrossSeams(onSeams: { source: BurnedSource; outline: Outline }[]): Outline[] {
  const updated = ({ area }: Outline): string => area.updatedDate ?? area.burnDate;
  const sourceOf = new Map(onSeams.map(({ source, outline }) => [outline, source]));
  const ranked = [...sourceOf.keys()].sort((a, b) => updated(b).localeCompare(updated(a)) || b.groundHa - a.groundHa);
  const index = new OutlineIndex(ranked);
  const kept = new Set<Outline>();
  for (const outline of ranked) {
    const rivals = index
      .meeting(outline.boxes)
      .filter((other) => kept.has(other) && sourceOf.get(other) !== sourceOf.get(outline));
    const isRepeat =
      rivals.some(({ area }) => area.id === outline.area.id) || isMappedBy(outline, new OutlineIndex(rivals));
    if (!isRepeat) kept.add(outline);
  }
  return [...kept];
}

/** GWIS does not promise that an id means the same fire in two replies. */
function withDistinctIds(outlines: Outline[]): Outline[] {
  const seen = new Set<string>();
  return outlines.map((outline) => {
    let { id } = outline.area;
    for (let copy = 2; seen.has(id); copy++) id = `${outline.area.id.slice(0, 60)}-${copy}`;
    seen.add(id);
    return id === outline.area.id ? outline : { ...outline, area: { ...outline.area, id } };
  });
}

/** Every source's outlines, with one for each fire. Where both products map a fire, EFFIS's scar wins. */
export function drawOnce(outlinesOf: (source: BurnedSource) => Outline[]): Outline[] {
  const all = BURNED_SOURCES.flatMap((source) => outlinesOf(source).map((outline) => ({ source, outline })));
  const scars: Outline[] = [];
  const inner: Outline[] = [];
  const onSeams: typeof all = [];
  for (const entry of all) {
    if (entry.source.region === 'europe_med') scars.push(entry.outline);
    else if (reachesEdge(entry.outline, entry.source.box)) onSeams.push(entry);
    else inner.push(entry.outline);
  }
  const scarIndex = new OutlineIndex(scars);
  const estimates = [...inner, ...onceAcrossSeams(onSeams)].filter((outline) => !isMappedBy(outline, scarIndex));
  return withDistinctIds([...scars, ...estimates]);
}
