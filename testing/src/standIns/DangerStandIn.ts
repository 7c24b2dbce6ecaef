import { xToLon, yToLat } from '@wildfire-map/core/grid';
import { WORLD_METRES } from '@wildfire-map/server/providers/fireWeather';
import sharp from 'sharp';
import { floatTiff } from '../danger/floatTiff';
import { sampleFireWeather, type FireWeather } from '../danger/sampleFireWeather';
import type { StandInData, StandInReply, StandInRequest, StandInRoute } from './standInRoute';

const MAX_SIDE = 5120;

/** A wider image repeats its pixels, as the provider's does beyond its own grid. */
const FIELD_WIDTH = 1024;

/** The provider's own legend, which has other breaks than the app's. */
const LEGEND = [
  { under: 11.2, rgb: [0x9c, 0xff, 0xc0] },
  { under: 21.3, rgb: [0xcd, 0xe2, 0x4e] },
  { under: 38, rgb: [0xe6, 0xac, 0x00] },
  { under: 50, rgb: [0xd9, 0x70, 0x10] },
  { under: 70, rgb: [0xad, 0x06, 0x0e] },
  { under: Infinity, rgb: [0x3a, 0x00, 0x15] },
].map(({ under, rgb }) => ({ under, pixel: Buffer.from([...rgb, 255]).readUInt32LE() }));

const REQUIRED = { VERSION: '1.3.0', REQUEST: 'GetMap', LAYERS: 'ecmwf.fwi', STYLES: '', CRS: 'EPSG:3857' };

const serviceException = (cause: string): StandInReply => ({
  type: 'text/xml',
  body: `<?xml version="1.0"?>\n<ServiceExceptionReport><ServiceException>${cause}</ServiceException></ServiceExceptionReport>`,
});

/** NaN where there is no data. */
function sample(field: FireWeather, box: number[], width: number, height: number): Float32Array {
  const [west, south, east, north] = box.map((metres) => metres / WORLD_METRES);
  const step = Math.ceil(width / FIELD_WIDTH);
  const values = new Float32Array(width * height);
  for (let row = 0; row < height; row += step) {
    const lat = yToLat(0.5 - north + ((row + step / 2) / height) * (north - south));
    const line = values.subarray(row * width, (row + 1) * width);
    for (let column = 0; column < width; column += step) {
      const lon = xToLon(0.5 + west + ((column + step / 2) / width) * (east - west));
      line.fill(field(lat, lon) ?? NaN, column, column + step);
    }
    for (let copy = row + 1; copy < Math.min(height, row + step); copy++) values.set(line, copy * width);
  }
  return values;
}

/** GWIS's WMS. Tags: `danger`, the format (`png` or `tiff`) and the date. */
export class DangerStandIn {
  /** A date's weather, or null while it is not issued. A test may change it between polls. */
  weatherOn: (date: string) => FireWeather | null;

  readonly routes: StandInRoute[] = [
    {
      tags: ({ pathname, searchParams: query }) =>
        pathname === '/gwis' && query.get('SERVICE') === 'WMS'
          ? ['danger', query.get('FORMAT')?.replace('image/', '') ?? '', query.get('TIME') ?? '']
          : null,
      answer: (request) => this.answer(request),
    },
  ];

  /** Made-up weather would pass for recorded, so a replay issues nothing. */
  constructor({ replayFiles }: StandInData) {
    this.weatherOn = replayFiles.length ? () => null : sampleFireWeather;
  }

  private async answer({ url: { searchParams: query }, empty }: StandInRequest): Promise<StandInReply> {
    const [width, height] = [Number(query.get('WIDTH')), Number(query.get('HEIGHT'))];
    const [date, type] = [query.get('TIME'), query.get('FORMAT') ?? ''];
    const wrong = Object.entries(REQUIRED).find(([name, value]) => query.get(name) !== value);
    if (wrong || !date) return serviceException(`Missing or invalid ${wrong?.[0] ?? 'TIME'}.`);
    if (Math.max(width, height) > MAX_SIDE) return serviceException('Image size out of range.');

    const box = (query.get('BBOX') ?? '').split(',').map(Number);
    const values = sample((empty ? null : this.weatherOn(date)) ?? (() => null), box, width, height);
    if (type === 'image/tiff') {
      // The real TIFF cannot tell the sea from an index of 0 either.
      const filled = values.map((value) => value || 0);
      return { type, body: floatTiff(filled, width, (box[2] - box[0]) / width) };
    }
    const pixels = new Uint32Array(values.length);
    values.forEach((value, at) => {
      if (!Number.isNaN(value)) pixels[at] = LEGEND.find(({ under }) => value < under)?.pixel ?? 0;
    });
    const image = sharp(Buffer.from(pixels.buffer), { raw: { width, height, channels: 4 } });
    return { type, body: await image.png({ compressionLevel: 1 }).toBuffer() };
  }
}
