import { countryAt } from '@wildfire-map/core/countries/countryAt';
import { RADIANS_PER_DEGREE } from '@wildfire-map/core/geo';
import { seededRandom } from '../generator/seededRandom';

/** The Fire Weather Index at a point, or null where there is none. */
export type FireWeather = (lat: number, lon: number) => number | null;

const WAVES = 6;

const bump = (value: number, centre: number, width: number): number => Math.exp(-(((value - centre) / width) ** 2));

/** Made-up weather on land: highest in the subtropics of the summer hemisphere, with systems that move daily. */
export function sampleFireWeather(date: string): FireWeather {
  const random = seededRandom('fire weather', date);
  const waves = Array.from({ length: WAVES }, (_, order) => ({
    east: Math.round((5 + random() * 5) * 1.6 ** order),
    north: (random() - 0.5) * 30 * 1.6 ** order,
    phase: random() * 2 * Math.PI,
    size: 0.26 * 0.8 ** order,
  }));
  const northernSummer = Math.cos(((new Date(date).getUTCMonth() - 6.5) / 6) * Math.PI);
  return (lat, lon) => {
    if (countryAt(lat, lon) === null) return null;
    const summer = northernSummer * Math.sign(lat);
    const climate = 4 + (36 + 14 * summer) * bump(Math.abs(lat), 25 + 6 * summer, 16);
    const weather = waves.reduce(
      (sum, { east, north, phase, size }) =>
        sum + size * Math.sin((east * lon + north * lat) * RADIANS_PER_DEGREE + phase),
      0,
    );
    return climate * Math.exp(weather);
  };
}
