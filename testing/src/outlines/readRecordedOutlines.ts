import { readFileSync } from 'node:fs';
import { LAND_COVERS } from '@wildfire-map/core/models/burnedArea';
import { LAND_COVER_FIELDS, toRecord } from '@wildfire-map/server/burned/readOutline';
import type { ProviderOutline } from './providerOutline';

/** Files without ids are numbered from multiples of this, far above the providers' own. */
const IDS_PER_FILE = 100_000_000;

const text = (value: unknown): string | undefined =>
  value === null || value === undefined ? undefined : String(value);

/** Null for JSON of another kind, such as a weather reply in the same folder. */
function readRecords(file: string): { properties: unknown; geometry: unknown }[] | null {
  try {
    const { features, results } = Object(JSON.parse(new TextDecoder().decode(readFileSync(file))));
    if (Array.isArray(results)) return results.map((record) => ({ properties: record, geometry: record.shape }));
    return Array.isArray(features) ? features : null;
  } catch (error) {
    throw new Error(`${file}: it cannot be read as JSON (${(error as Error).message})`, { cause: error });
  }
}

/** The outlines in recorded EFFIS and GWIS replies. Geometry is replayed as recorded, swapped axes included. */
export function readRecordedOutlines(files: string[]): ProviderOutline[] {
  return files
    .filter((file) => /\.(geo)?json$/i.test(file))
    .flatMap((file, fileIndex) =>
      (readRecords(file) ?? []).map(({ properties, geometry }, index): ProviderOutline => {
        const { fields } = toRecord('global', properties, geometry);
        const started = text(fields.firedate ?? fields.initialdate);
        if (!started) throw new Error(`${file}: outline ${index + 1} has no firedate or initialdate`);
        const shares = LAND_COVERS.filter((cover) => text(fields[LAND_COVER_FIELDS[cover]]));
        return {
          region: fields.firedate ? 'europe_med' : 'global',
          id: Number(fields.id) || (fileIndex + 1) * IDS_PER_FILE + index,
          geometry,
          started,
          updated: text(fields.lastupdate ?? fields.finaldate),
          areaHa: text(fields.area_ha ?? fields.area),
          country: text(fields.country),
          province: text(fields.province),
          commune: text(fields.commune),
          landCover: Object.fromEntries(shares.map((cover) => [cover, Number(fields[LAND_COVER_FIELDS[cover]])])),
          protectedPct: text(fields.percna2k) ? Number(fields.percna2k) : undefined,
        };
      }),
    );
}
