import type { Box } from '@wildfire-map/core/burned/rings';
import Flatbush from 'flatbush';
import type { Outline } from './outline';

/** Finds outlines by box, and gives them in the order in which they were passed in. */
export class OutlineIndex {
  private readonly index: Flatbush | undefined;
  /** For each polygon in the index, its outline's place. */
  private readonly owners: number[];

  constructor(private readonly outlines: readonly Outline[]) {
    this.owners = outlines.flatMap(({ boxes }, at) => boxes.map(() => at));
    if (!this.owners.length) return;
    this.index = new Flatbush(this.owners.length);
    for (const { boxes } of outlines) for (const box of boxes) this.index.add(...box);
    this.index.finish();
  }

  meeting(boxes: readonly Box[]): Outline[] {
    const parts = boxes.flatMap((box) => this.index?.search(...box) ?? []);
    const places = new Uint32Array(parts).map((part) => this.owners[part]).sort();
    const found: Outline[] = [];
    places.forEach((place, at) => place !== places[at - 1] && found.push(this.outlines[place]));
    return found;
  }
}
