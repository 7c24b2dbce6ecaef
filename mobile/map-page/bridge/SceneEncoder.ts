import type { SceneChange } from './appMessage';
import { swapPieceData } from './pieces';
import type { Scene } from './scene';

/** The app's record of what one run of the page holds. `SceneDecoder` is its other half. */
export class SceneEncoder {
  private sentSlices = new Map<keyof Scene, string>();
  private sentCells = new Map<object, number>();
  private nextNumber = 0;

  /** Null when the page has it all already. */
  encode(scene: Scene): SceneChange | null {
    const change: SceneChange = { slices: {}, cells: {} };
    const inUse = new Map<object, number>();
    const numberOf = (data: object): number => {
      let number = inUse.get(data) ?? this.sentCells.get(data);
      if (number === undefined) change.cells[(number = this.nextNumber++)] = data;
      inUse.set(data, number);
      return number;
    };

    for (const name of new Set([...this.sentSlices.keys(), ...(Object.keys(scene) as (keyof Scene)[])])) {
      const slice = swapPieceData(scene[name] ?? null, numberOf);
      const text = JSON.stringify(slice);
      if (text !== this.sentSlices.get(name)) change.slices[name] = slice;
      this.sentSlices.set(name, text);
    }
    this.sentCells = inUse;
    return Object.keys(change.slices).length > 0 ? change : null;
  }
}
