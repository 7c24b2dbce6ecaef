import fc from 'fast-check';
import { axisTop } from './axisTop';

test('the top is round', () => {
  expect([0, 3, 10, 11, 99, 2764, 120_000, 120_001].map(axisTop)).toEqual([2, 4, 10, 12, 100, 3000, 120_000, 160_000]);
});

test('the peak fits and takes two thirds of the height, and the middle line is a whole number', () => {
  fc.assert(
    fc.property(fc.oneof(fc.integer({ min: 2, max: 200 }), fc.integer({ min: 2, max: 5e6 })), (peak) => {
      const top = axisTop(peak);
      return top >= peak && top <= 1.5 * peak && top % 2 === 0;
    }),
    { seed: 7 },
  );
});
