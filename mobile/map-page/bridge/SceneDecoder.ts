import type { SceneChange } from './appMessage';
import { piecesOf, swapPieceData } from './pieces';
import type { Scene } from './scene';

/** Rebuilds the scene in the page. Slices and cells that did not change keep their identity. */
export class SceneDecoder {
  private slices: SceneChange['slices'] = {};
  private cells = new Map<number, unknown>();
  private scene = {} as Scene;

  decode({ slices, cells }: SceneChange): Scene {
    this.slices = { ...this.slices, ...slices };
    const inUse = Object.values(this.slices).flatMap((slice) => piecesOf<number>(slice) ?? []);
    this.cells = new Map(inUse.map(({ data }) => [data, cells[data] ?? this.cells.get(data)]));

    const changed = Object.entries(slices).map(([name, slice]) => [
      name,
      swapPieceData(slice, (number: number) => this.cells.get(number)),
    ]);
    this.scene = { ...this.scene, ...Object.fromEntries(changed) };
    return this.scene;
  }
}
