import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { DAY_MS } from '@wildfire-map/core/time';
import { describe, expect, test } from 'vitest';
import { hasSharedData, sharedData } from '../sharedData';
import { temporaryFolder } from '../temporaryFolder';
import { FirmsLayout } from './FirmsLayout';
import { listReplayFiles, readRecording } from './recordings';
import { rowFeed } from './rowFeed';

const TABLE = `latitude,longitude,acq_date,acq_time,satellite,confidence,frp,daynight
38.71,-9.14,2026-08-13,1324,Aqua,85,4.2,D
38.72,-9.15,2026-08-13,54,N21,l,,N
`;
const replay = (files) => readRecording(listReplayFiles([temporaryFolder(files)]));

test('rows go to their own source, and columns that the file lacks stay lacking', () => {
  const feed = rowFeed(replay({ 'fires.csv': TABLE }).rows);
  const served = (source) => {
    const layout = new FirmsLayout('bulk', source, feed);
    return `${layout.header}${layout.writeDay(Date.parse('2026-08-13') / DAY_MS).upTo(Infinity)}`;
  };
  const header = 'latitude,longitude,acq_date,acq_time,satellite,confidence,version,frp,daynight\n';
  expect(served('MODIS')).toBe(`${header}38.71,-9.14,2026-08-13,1324,A,85,6.1NRT,4.2,D\n`);
  expect(served('VIIRS_NOAA21')).toBe(`${header}38.72,-9.15,2026-08-13,0054,N21,low,2.0NRT,,N\n`);
  expect(served('VIIRS_SNPP')).toBe(header);
});

test('a file gives the same rows compressed, or saved again by a spreadsheet', () => {
  const resaved = `\uFEFFFires of August\r\n\r\n${TABLE.toUpperCase().replaceAll(',', ';').replaceAll('.', ',').replaceAll('\n', '\r\n')}`;
  const clean = replay({ 'fires.csv': TABLE });
  expect(replay({ 'FIRES.CSV': resaved })).toEqual(clean);
  expect(replay({ 'fires.csv.gz': gzipSync(TABLE) })).toEqual(clean);
});

test('says what it leaves out', () => {
  const { rows, notes } = replay({ 'codes.csv': 'iso,name\n', 'fires.csv': `${TABLE}91,0,2026-08-13,54,N,n,1,N\n` });
  expect(rows).toHaveLength(2);
  expect(notes).toEqual([expect.stringMatching(/codes.csv: passed over/), expect.stringMatching(/: 1 unreadable/)]);
});

test('outlines are listed for their own stand-in, and other files are not', () => {
  const folder = temporaryFolder({ 'burned.geojson': '{}', 'README.md': '' });
  expect(listReplayFiles([folder])).toEqual([join(folder, 'burned.geojson')]);
});

test.each([
  [{}, 'only .csv, .csv.gz, .geojson and .json'],
  [{ 'codes.csv': 'iso,name\n' }, 'codes.csv: the text is not a FIRMS table'],
  [{ 'fires.csv': TABLE.replace('acq_time', 'hour') }, 'lacks acq_time'],
  [{ 'fires.csv.gz': gzipSync(TABLE).subarray(0, 40) }, 'fires.csv.gz: unexpected end of file'],
])('a folder that cannot be replayed is refused with the cause: %#', (files, cause) => {
  expect(() => replay(files)).toThrow(cause);
});

describe.skipIf(!hasSharedData)('real recordings', () => {
  test.each([
    ['world-2026', 288_791],
    ['world-modis-2021', 44_902],
    ['firms-layouts/MODIS_C6_1_Global_7d_2022-06-04.csv.gz', 52_377],
  ])('%s has %i rows', (path, count) => {
    expect(readRecording(listReplayFiles([sharedData(path)])).rows.length).toBe(count);
  });

  test('every layout is read whole', () => {
    expect(readRecording(listReplayFiles([sharedData('firms-layouts')])).notes).toEqual([]);
  });
});
