import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDataset, parseDataset } from './dataset';

test('a dataset comes through its header unchanged', () => {
  const dataset = fc.record({
    kind: fc.constantFrom('live', 'sample', 'recorded'),
    heldAt: fc.option(fc.nat().map((seconds) => seconds * 1000)),
  });
  fc.assert(
    fc.property(dataset, (value) => void expect(parseDataset(formatDataset(value))).toEqual(value)),
    { seed: 1 },
  );
});

test.each(['', 'undefined', 'constructor', 'recorded; at=', 'recorded; at=soon'])('%j is not taken for one', (text) => {
  expect(parseDataset(text)).toBeNull();
});
