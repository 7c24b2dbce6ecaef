import { hash } from 'node:crypto';
import { open, type FileHandle } from 'node:fs/promises';
import { cellKey, type CellId } from '@wildfire-map/core/grid';
import { LRUCache } from 'lru-cache';
import { Compression, PMTiles, SharedPromiseCache, TileType, type Header, type Source } from 'pmtiles';
import { prepareBytes, type PreparedReply } from '../http/preparedReply';

export type TileKind = 'map' | 'imagery';

const CONTENT_TYPES: Record<TileKind, Partial<Record<TileType, string>>> = {
  map: { [TileType.Mvt]: 'application/vnd.mapbox-vector-tile' },
  imagery: {
    [TileType.Png]: 'image/png',
    [TileType.Jpeg]: 'image/jpeg',
    [TileType.Webp]: 'image/webp',
    [TileType.Avif]: 'image/avif',
  },
};

const CACHE_BYTES = 32_000_000;
const ENTRY_OVERHEAD_BYTES = 500;

const sourceOf = (file: FileHandle): Source => ({
  getKey: () => String(file.fd),
  async getBytes(offset, length) {
    const bytes = new Uint8Array(length);
    await file.read(bytes, 0, length, offset);
    return { data: bytes.buffer };
  },
});

/** One PMTiles file. Its tiles are sent as they are stored, and the most recent stay in memory. */
export class TileArchive {
  private readonly tiles: PMTiles;
  private readonly recent = new LRUCache<string, { reply: PreparedReply | null }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ reply }) => ENTRY_OVERHEAD_BYTES + (reply?.body.length ?? 0),
  });

  private constructor(
    private readonly file: FileHandle,
    private readonly contentType: string,
    readonly header: Header,
    readonly metadata: Record<string, unknown>,
    /** Changes when the file does. */
    readonly revision: string,
  ) {
    this.tiles = new PMTiles(sourceOf(file), new SharedPromiseCache(), async (stored) => stored);
  }

  /** Rejects with a message that finishes the sentence "The file ...". */
  static async open(path: string, kind: TileKind): Promise<TileArchive> {
    const file = await open(path).catch(({ code }: NodeJS.ErrnoException) => {
      throw new Error(code === 'ENOENT' ? 'does not exist' : `cannot be opened (${code})`);
    });
    try {
      const unreadable = (): never => {
        throw new Error('is not a PMTiles version 3 archive with gzip or no compression');
      };
      const archive = new PMTiles(sourceOf(file));
      const header = await archive.getHeader().catch(unreadable);
      const { size } = await file.stat();
      const ends = [
        header.tileDataOffset + (header.tileDataLength ?? 0),
        header.leafDirectoryOffset + (header.leafDirectoryLength ?? 0),
        header.jsonMetadataOffset + header.jsonMetadataLength,
      ];
      if (Math.max(...ends) > size) throw new Error('is cut short, as by an unfinished download');
      if (header.tileCompression > Compression.Gzip) unreadable();
      const contentType = CONTENT_TYPES[kind][header.tileType];
      if (!contentType) throw new Error(`does not hold ${kind === 'map' ? 'vector (MVT) tiles' : 'images'}`);
      const metadata = Object(await archive.getMetadata().catch(unreadable));
      const revision = hash('sha1', JSON.stringify([header, metadata])).slice(0, 12);
      return new TileArchive(file, contentType, header, metadata, revision);
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  /** Null where the file has no tile. */
  async tile(id: CellId): Promise<PreparedReply | null> {
    const key = cellKey(id);
    const kept = this.recent.get(key);
    if (kept) return kept.reply;
    const found = await this.tiles.getZxy(id.z, id.x, id.y);
    const gzipped = this.header.tileCompression === Compression.Gzip;
    const reply = found ? prepareBytes(Buffer.from(found.data), this.contentType, gzipped) : null;
    this.recent.set(key, { reply });
    return reply;
  }

  close(): Promise<void> {
    return this.file.close();
  }
}
