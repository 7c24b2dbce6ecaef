import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { toMinute } from '@wildfire-map/core/time';
import Papa from 'papaparse';
import type { FeedRow } from './feedRow';

/** Its message names the path and the cause. */
export class RecordingError extends Error {}

const RECORDING = /\.(csv|csv\.gz|geojson|json)$/i;
const DETECTIONS = /\.csv(\.gz)?$/i;
const REQUIRED_COLUMNS = ['latitude', 'longitude', 'acq_date', 'acq_time', 'satellite', 'confidence'];

// In the order of SATELLITES.
const SATELLITE_NAMES = [/^(n|snpp)$/i, /^(n20|1)$/i, /^(n21|2)$/i, /^t(erra)?$/i, /^a(qua)?$/i];

/** The files among these paths, and the recordings inside the folders among them. */
export function listReplayFiles(paths: string[]): string[] {
  return paths.flatMap((path) => {
    const entry = statSync(path, { throwIfNoEntry: false });
    if (!entry) throw new RecordingError(`${path}: there is no such file or folder`);
    const candidates = entry.isDirectory() ? readdirSync(path).map((name) => join(path, name)) : [path];
    const files = candidates.filter((file) => RECORDING.test(file)).sort();
    if (files.length === 0) throw new RecordingError(`${path}: only .csv, .csv.gz, .geojson and .json can be replayed`);
    return files;
  });
}

function readText(file: string): string {
  try {
    const bytes = readFileSync(file);
    return new TextDecoder().decode(/\.gz$/i.test(file) ? gunzipSync(bytes) : bytes);
  } catch (error) {
    throw new RecordingError(`${file}: it cannot be read (${(error as Error).message})`);
  }
}

/** Null when the file is no FIRMS table. */
function readTable(file: string): FeedRow[] | null {
  const text = readText(file);
  const headerAt = text.search(/^.*\bacq_date\b/im);
  if (headerAt < 0) return null;
  const { data, meta } = Papa.parse<Record<string, string | undefined>>(text.slice(headerAt), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
    // A spreadsheet may have saved decimal commas, which would split the field when it is served.
    transform: (value) => value.trim().replace(',', '.'),
  });
  const missing = REQUIRED_COLUMNS.filter((name) => !meta.fields?.includes(name));
  if (missing.length > 0) throw new RecordingError(`${file}: it has no column named ${missing.join(' or ')}`);

  return data.map((record, index): FeedRow => {
    const refuse = (cause: string): never => {
      throw new RecordingError(`${file}: data row ${index + 1} ${cause}`);
    };
    const satellite = SATELLITE_NAMES.findIndex((name) => name.test(record.satellite ?? ''));
    if (satellite < 0) refuse('names no known satellite');
    const [, year, month, day] = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(record.acq_date ?? '') ?? [];
    if (!year) refuse('needs its acq_date as YYYY-MM-DD, because day and month could be confused');
    const time =
      /^(\d\d?:\d\d|\d{1,4})$/
        .exec(record.acq_time ?? '')?.[0]
        .replace(':', '')
        .padStart(4, '0') ?? '';
    const at = Date.parse(
      `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}T${time.slice(0, 2)}:${time.slice(2)}Z`,
    );
    if (Number.isNaN(at)) refuse('has an acq_date or acq_time that is no real time');
    return {
      satellite,
      minute: toMinute(at),
      latitude: record.latitude ?? '',
      longitude: record.longitude ?? '',
      confidence: record.confidence?.toLowerCase() ?? '',
      frp: record.frp,
      scan: record.scan,
      track: record.track,
      brightness: record.bright_ti4 ?? record.brightness,
      background: record.bright_ti5 ?? record.bright_t31,
      version: record.version,
      daynight: record.daynight,
    };
  });
}

/** The rows of every FIRMS table among these files. Other tables that lie beside them are passed over. */
export function readRecordedRows(files: string[]): FeedRow[] {
  const tables = files.filter((file) => DETECTIONS.test(file));
  const read = tables.map(readTable).filter((rows) => rows !== null);
  if (tables.length > 0 && read.length === 0) {
    throw new RecordingError(`${tables[0]}: it is not a FIRMS file, as it has no column named acq_date`);
  }
  return read.flat();
}
