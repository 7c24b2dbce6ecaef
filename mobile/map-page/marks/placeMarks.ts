import { eastOf, worldPx, type Viewport, type XY } from '../camera/viewport';

/** Something of the world, with its pixel on the screen. */
export interface Placed<Thing> extends XY {
  mark: Thing;
}

/** A mark this far off the screen can still reach onto it. */
const REACH_PX = 40;

/** Those that show, in the order given, once for each copy of the world that they show in. */
export function placeMarks<Thing extends XY>(marks: readonly Thing[], view: Viewport): Placed<Thing>[] {
  const scale = worldPx(view.zoom);
  const placed: Placed<Thing>[] = [];
  for (const mark of marks) {
    const y = view.height / 2 + (mark.y - view.y) * scale;
    if (y < -REACH_PX || y > view.height + REACH_PX) continue;
    const nearest = view.width / 2 + eastOf(view.x, mark.x) * scale;
    const first = nearest - Math.floor((nearest + REACH_PX) / scale) * scale;
    for (let x = first; x <= view.width + REACH_PX; x += scale) placed.push({ mark, x, y });
  }
  return placed;
}
