import { hash } from 'node:crypto';
import { isCountryCode } from '@wildfire-map/core/countries/countries';
import {
  BURNED_ID_PATTERN,
  BURNED_ID_PREFIX,
  LAND_COVERS,
  type BurnedArea,
  type BurnedRegion,
  type LandCover,
} from '@wildfire-map/core/models/burnedArea';
import { z } from 'zod';
import { makeOutline, type Outline } from './outline';
import { readPolygons } from './readPolygons';

const MAX_NAME_LENGTH = 120;

/** Larger than any country: a placeholder, not a measure. */
const MAX_AREA_HA = 2e9;

export const LAND_COVER_FIELDS: Record<LandCover, string> = {
  broadleaf: 'broadlea',
  conifer: 'conifer',
  mixedForest: 'mixed',
  scrub: 'scleroph',
  transitional: 'transit',
  otherNatural: 'othernatlc',
  farmland: 'agriareas',
  builtUp: 'artifsurf',
  other: 'otherlc',
};

const ISO_CODES: Record<string, string> = { EL: 'GR', UK: 'GB', KS: 'XK' };

const dateSchema = z.iso.date();

/** One outline as a provider sends it, with its fields named in lower case, since REST and WFS differ in that. */
export interface OutlineRecord {
  id: string | null;
  fields: Record<string, unknown>;
  geometry: unknown;
}

export function toRecord(region: BurnedRegion, properties: unknown, geometry: unknown): OutlineRecord {
  const fields = Object.fromEntries(
    Object.entries(Object(properties)).map(([key, value]) => [key.toLowerCase(), value]),
  );
  const given = typeof fields.id === 'string' || typeof fields.id === 'number' ? fields.id : '';
  const id = `${BURNED_ID_PREFIX[region]}${given}`;
  return { id: BURNED_ID_PATTERN.test(id) ? id : null, fields, geometry };
}

/** The date as written: converted to UTC, a local midnight would fall on the day before. */
const readDate = (value: unknown): string | null =>
  typeof value === 'string' ? (dateSchema.safeParse(value.slice(0, 10).replaceAll('/', '-')).data ?? null) : null;

function readNumber(value: unknown, most: number): number | null {
  const number = typeof value === 'number' ? value : typeof value === 'string' && value.trim() ? Number(value) : NaN;
  return number >= 0 && number <= most ? number : null;
}

function readPercent(value: unknown): number | null {
  const percent = readNumber(value, 100.5);
  return percent === null ? null : Math.min(100, Math.round(percent * 10) / 10);
}

function readName(value: unknown): string | null {
  const name = typeof value === 'string' ? value.replace(/\p{Cc}/gu, ' ').trim() : '';
  return name && !/^n\.a\.?$/i.test(name) ? name.slice(0, MAX_NAME_LENGTH) : null;
}

function readCountry(value: unknown): string | null {
  const code = readName(value)?.toUpperCase() ?? '';
  return ISO_CODES[code] ?? (isCountryCode(code) ? code : null);
}

function readLandCover(fields: OutlineRecord['fields']): BurnedArea['landCover'] {
  const shares = LAND_COVERS.map((cover) => [cover, readPercent(fields[LAND_COVER_FIELDS[cover]])] as const);
  const present = shares.filter(([, percent]) => percent);
  return present.length ? Object.fromEntries(present) : null;
}

/** Null for a record without a start date or without one usable ring. Any other field may be missing. */
export function readOutline(region: BurnedRegion, { id, fields, geometry }: OutlineRecord): Outline | null {
  const burnDate = readDate(fields.firedate ?? fields.initialdate);
  const polygons = readPolygons(geometry);
  if (!burnDate || !polygons.length) return null;
  const area: BurnedArea = {
    id: id ?? BURNED_ID_PREFIX[region] + hash('sha1', JSON.stringify([burnDate, polygons])).slice(0, 16),
    burnDate,
    areaHa: readNumber(fields.area_ha ?? fields.area, MAX_AREA_HA),
    region,
    updatedDate: readDate(fields.lastupdate ?? fields.finaldate),
    countryCode: readCountry(fields.country),
    province: readName(fields.province),
    commune: readName(fields.commune),
    landCover: readLandCover(fields),
    protectedPct: readPercent(fields.percna2k),
  };
  return makeOutline(area, polygons);
}
