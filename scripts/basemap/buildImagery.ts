import { writeFileSync } from 'node:fs';
import { EMBEDDED_BASE_MAP } from '@wildfire-map/core/baseMap';
import { yToLat } from '@wildfire-map/core/grid';
import { TileType } from 'pmtiles';
import sharp from 'sharp';
import { packTiles, type Tile } from './packTiles';
import { repositoryPath, sources } from './sources';

const { maxZoom, tileSize, credit } = EMBEDDED_BASE_MAP.imagery;
const CHANNELS = 3;

/** The source's rows are evenly spaced in latitude. Each Mercator row is a blend of the two nearest. */
async function toMercator(side: number): Promise<Buffer> {
  const rows = side / 2;
  const rowBytes = side * CHANNELS;
  const source = await sharp(sources.blueMarble()).resize(side, rows).raw().toBuffer();
  const world = Buffer.alloc(side * rowBytes);
  for (let y = 0; y < side; y++) {
    const row = ((90 - yToLat((y + 0.5) / side)) / 180) * rows - 0.5;
    const [above, share] = [Math.floor(row) * rowBytes, row % 1];
    for (let at = 0; at < rowBytes; at++) {
      world[y * rowBytes + at] = source[above + at] * (1 - share) + source[above + rowBytes + at] * share + 0.5;
    }
  }
  return world;
}

export async function buildImagery(): Promise<void> {
  const tiles: Tile[] = [];
  for (let z = 0; z <= maxZoom; z++) {
    const side = tileSize * 2 ** z;
    const world = await toMercator(side);
    const layout = { raw: { width: side, height: side, channels: CHANNELS } } as const;
    for (let x = 0; x < 2 ** z; x++) {
      for (let y = 0; y < 2 ** z; y++) {
        const area = { left: x * tileSize, top: y * tileSize, width: tileSize, height: tileSize };
        tiles.push({
          z,
          x,
          y,
          bytes: await sharp(world, layout).extract(area).webp({ quality: 88, smartSubsample: true }).toBuffer(),
        });
      }
    }
  }
  writeFileSync(
    repositoryPath('server/assets/imagery.pmtiles'),
    packTiles(tiles, TileType.Webp, { attribution: credit }),
  );
}
