import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bboxParam, cellParams, latParam, windowParam } from './requests';

const refusal = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test('any latitude reads back as it was written, and nothing beyond the poles does', () => {
  fc.assert(
    fc.property(fc.double({ min: -200, max: 200, noNaN: true }), (value) => {
      expect(latParam.safeParse(String(value)).data).toBe(Math.abs(value) <= 90 ? value + 0 : undefined);
    }),
    { seed: 1 },
  );
});

test.each(['', ' ', '0x10', 'NaN', 'Infinity', '1e999', '38,7', '1 2', undefined])('%j is no latitude', (text) => {
  expect(refusal(latParam, text)).toBe('must be a number from -90 to 90');
});

test('the window is 24 hours unless it is one of the other two', () => {
  expect([undefined, '48', '168'].map((text) => windowParam.parse(text))).toEqual([24, 48, 168]);
  expect(refusal(windowParam, '72')).toBe('must be 24, 48 or 168');
});

test('a box may cross the antimeridian', () => {
  expect(bboxParam.parse('170, -25, -170, -10')).toEqual([170, -25, -170, -10]);
});

test.each([
  ['1,2,3', 'must be four numbers: west,south,east,north'],
  ['0,,1,1', 'must be a number from -90 to 90'],
  ['0,0,181,1', 'must be a number from -180 to 180'],
  ['0,10,1,5', 'south must not be above north'],
])('the box %s is refused with its cause', (text, message) => {
  expect(refusal(bboxParam, text)).toBe(message);
});

test('a cell lies on the grid, at zoom 10 or coarser', () => {
  expect(cellParams.parse({ z: '10', x: '1023', y: '0' })).toEqual({ z: 10, x: 1023, y: 0 });
  expect(refusal(cellParams, { z: '11', x: '0', y: '0' })).toBe('must be at most 10');
  expect(refusal(cellParams, { z: '2', x: '0', y: '4' })).toBe('x and y must be below 2 to the power of z');
  expect(refusal(cellParams, { z: '2', x: '-1', y: '0' })).toBe('must be a whole number');
});
