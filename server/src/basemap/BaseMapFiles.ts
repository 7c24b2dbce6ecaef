import { EMBEDDED_BASE_MAP, type BaseMap } from '@wildfire-map/core/baseMap';
import { ConfigError, type Config } from '../config';
import { packagePath } from '../paths';
import { TileArchive, type TileKind } from './TileArchive';

const FILES = {
  map: { embedded: 'server/assets/basemap.pmtiles', setting: 'BASEMAP_FILE', tileSize: 512 },
  // The usual size. Tiles of 512 px only come out sharper for it.
  imagery: { embedded: 'server/assets/imagery.pmtiles', setting: 'IMAGERY_FILE', tileSize: 256 },
} as const;

const MAX_CREDIT_LENGTH = 200;

/** An archive's attribution is HTML, and the app shows text. */
const plainCredit = (attribution: unknown): string =>
  (typeof attribution === 'string' ? attribution : '')
    .replace(/<[^>]*>/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&amp;', '&')
    .trim()
    .slice(0, MAX_CREDIT_LENGTH);

/** The embedded files, which a phone uses until it has read `/basemap/meta`, and the operator's own. */
export class BaseMapFiles {
  readonly inUse: BaseMap = { ...EMBEDDED_BASE_MAP };
  private readonly archives = new Map<string, TileArchive>();

  async open(config: Config): Promise<void> {
    for (const kind of ['map', 'imagery'] as const) {
      const { embedded, setting, tileSize } = FILES[kind];
      const openAs = (name: string, path: string): Promise<TileArchive> =>
        TileArchive.open(path, kind).catch(({ message }: Error) => {
          throw new ConfigError(`${name} ${path} ${message}`);
        });
      this.archives.set(`${kind}/${EMBEDDED_BASE_MAP[kind].id}`, await openAs('The file', packagePath(embedded)));

      const path = config[setting];
      if (!path) continue;
      const archive = await openAs(setting, path);
      this.archives.set(`${kind}/${archive.revision}`, archive);
      const credit = plainCredit(archive.metadata.attribution);
      this.inUse[kind] = { id: archive.revision, maxZoom: archive.header.maxZoom, tileSize, credit };
      if (kind === 'map') this.inUse.approximate = false;
    }
  }

  find(kind: TileKind, id: string): TileArchive | undefined {
    return this.archives.get(`${kind}/${id}`);
  }

  async close(): Promise<void> {
    await Promise.all([...this.archives.values()].map((archive) => archive.close()));
  }
}
