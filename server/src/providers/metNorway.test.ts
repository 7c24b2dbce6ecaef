import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ProviderError } from './askProvider';
import { readForecast } from './metNorway';

const DETAILS = { air_temperature: -3.5, relative_humidity: 100.1, wind_speed: 0, wind_from_direction: 360 };
const step = (details) => ({ time: '2026-08-14T12:00:00Z', data: { instant: { details } } });
const reply = (...timeseries) => JSON.stringify({ properties: { timeseries } });

test('a bad step is left out, and the others are read', () => {
  expect(readForecast(reply(null, step({ ...DETAILS, air_temperature: -999 }), step(DETAILS)))).toEqual([
    { time: Date.UTC(2026, 7, 14, 12), tempC: -3.5, humidityPct: 100, windMs: 0, windFromDeg: 360 },
  ]);
});

test('whatever a step holds, only numbers come out', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(DETAILS)), fc.jsonValue(), (name, value) =>
      readForecast(reply(step({ ...DETAILS, [name]: value }), value))
        .flatMap(Object.values)
        .every(Number.isFinite),
    ),
    { seed: 1 },
  );
});

test('any other text is a failure of the provider', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.json()),
      (text) => void expect(() => readForecast(text)).toThrow(ProviderError),
    ),
    { seed: 1 },
  );
});
