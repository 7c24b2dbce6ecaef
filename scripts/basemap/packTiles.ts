import { gzipSync } from 'node:zlib';
import type { CellId } from '@wildfire-map/core/grid';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId, type Entry } from 'pmtiles';

const HEADER_BYTES = 127;
const ENTRIES_PER_LEAF = 2048;
const EDGE_LATITUDE = 85.0511287;

export interface Tile extends CellId {
  bytes: Buffer;
}

function directory(entries: Entry[]): Buffer {
  const writer = new PbfWriter();
  const follows = (index: number): boolean =>
    index > 0 && entries[index].offset === entries[index - 1].offset + entries[index - 1].length;
  const numbers = [
    [entries.length],
    entries.map(({ tileId }, index) => tileId - (index ? entries[index - 1].tileId : 0)),
    entries.map(({ runLength }) => runLength),
    entries.map(({ length }) => length),
    entries.map(({ offset }, index) => (follows(index) ? 0 : offset + 1)),
  ];
  for (const number of numbers.flat()) writer.writeVarint(number);
  return gzipSync(writer.finish());
}

/** A PMTiles version 3 archive of the whole world; the pmtiles package only reads them. Vector tiles come gzipped. */
export function packTiles(tiles: Tile[], type: TileType, metadata: object): Buffer {
  const entries: Entry[] = [];
  const contents: Buffer[] = [];
  const offsets = new Map<string, number>();
  let size = 0;
  const ordered = tiles.map(({ z, x, y, bytes }) => ({ tileId: zxyToTileId(z, x, y), bytes }));
  for (const { tileId, bytes } of ordered.sort((a, b) => a.tileId - b.tileId)) {
    // Alike tiles, such as open sea, are stored once.
    const key = bytes.toString('latin1');
    const offset = offsets.get(key) ?? size;
    if (offset === size) {
      offsets.set(key, offset);
      contents.push(bytes);
      size += bytes.length;
    }
    const last = entries.at(-1);
    if (last?.offset === offset && last.tileId + last.runLength === tileId) last.runLength++;
    else entries.push({ tileId, offset, length: bytes.length, runLength: 1 });
  }

  const leaves: Buffer[] = [];
  const root: Entry[] = [];
  for (let first = 0, offset = 0; first < entries.length; first += ENTRIES_PER_LEAF) {
    const leaf = directory(entries.slice(first, first + ENTRIES_PER_LEAF));
    root.push({ tileId: entries[first].tileId, offset, length: leaf.length, runLength: 0 });
    leaves.push(leaf);
    offset += leaf.length;
  }

  const sections = [
    directory(root),
    gzipSync(JSON.stringify(metadata)),
    Buffer.concat(leaves),
    Buffer.concat(contents),
  ];
  const header = Buffer.alloc(HEADER_BYTES);
  let at = header.write('PMTiles\x03', 'latin1');
  let start = HEADER_BYTES;
  for (const { length } of sections) {
    for (const number of [start, length]) at = header.writeBigUInt64LE(BigInt(number), at);
    start += length;
  }
  for (const count of [tiles.length, entries.length, contents.length]) at = header.writeBigUInt64LE(BigInt(count), at);
  const isClustered = 1;
  const tileCompression = type === TileType.Mvt ? Compression.Gzip : Compression.None;
  const zooms = [0, tiles.reduce((deepest, { z }) => Math.max(deepest, z), 0)];
  for (const byte of [isClustered, Compression.Gzip, tileCompression, type, ...zooms]) at = header.writeUInt8(byte, at);
  for (const edge of [-180, -EDGE_LATITUDE, 180, EDGE_LATITUDE]) at = header.writeInt32LE(Math.round(edge * 1e7), at);
  return Buffer.concat([header, ...sections]);
}
