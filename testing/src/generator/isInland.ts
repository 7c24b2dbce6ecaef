import { countryAt, isNearCountry } from '@wildfire-map/core/countries/countryAt';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, wrapLon } from '@wildfire-map/core/geo';

const STEPS_PER_DEGREE = 10;
/** Room for a fire to run without reaching the sea. */
const PROBE_KM = 14;
const PROBES = 8;

const [UNKNOWN, INLAND, OTHER] = [0, 1, 2];
const squares = new Uint8Array(180 * 360 * STEPS_PER_DEGREE ** 2);

/** A country is also given for a point just off its coast. */
function isLand(lat: number, lon: number): boolean {
  const country = countryAt(lat, lon);
  return country !== null && isNearCountry(country, lat, lon, 0);
}

function probe(lat: number, lon: number): boolean {
  const north = PROBE_KM / KM_PER_DEGREE;
  const east = north / Math.cos(lat * RADIANS_PER_DEGREE);
  const angles = Array.from({ length: PROBES }, (_, step) => (2 * Math.PI * step) / PROBES);
  return (
    isLand(lat, lon) &&
    angles.every((angle) => isLand(lat + north * Math.sin(angle), wrapLon(lon + east * Math.cos(angle))))
  );
}

export function isInland(lat: number, lon: number): boolean {
  const row = Math.round(lat * STEPS_PER_DEGREE);
  const column = Math.round(lon * STEPS_PER_DEGREE);
  const square = (row + 90 * STEPS_PER_DEGREE) * 360 * STEPS_PER_DEGREE + column + 180 * STEPS_PER_DEGREE;
  if (squares[square] === UNKNOWN) {
    squares[square] = probe(row / STEPS_PER_DEGREE, column / STEPS_PER_DEGREE) ? INLAND : OTHER;
  }
  return squares[square] === INLAND;
}
