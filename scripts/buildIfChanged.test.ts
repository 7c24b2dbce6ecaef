import { rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from '@wildfire-map/testing/temporaryFolder';
import { expect, test, vi } from 'vitest';
import { buildIfChanged } from './buildIfChanged';

function project() {
  const [source, output] = [temporaryFolder({ 'app.ts': 'one' }), temporaryFolder()];
  const rebuilds = (build = vi.fn()) => (buildIfChanged(output, [source], build), build.mock.calls.length > 0);
  return { file: (name) => join(source, name), rebuilds };
}

test('builds when a source changes, comes or goes, and not for a date or a test', () => {
  const { file, rebuilds } = project();
  const after = (change) => (change(), rebuilds());
  expect([rebuilds(), rebuilds()]).toEqual([true, false]);
  expect(after(() => utimesSync(file('app.ts'), 1, 1))).toBe(false);
  expect(after(() => writeFileSync(file('app.test.ts'), ''))).toBe(false);
  expect(after(() => writeFileSync(file('app.ts'), 'two'))).toBe(true);
  expect(after(() => writeFileSync(file('new.ts'), ''))).toBe(true);
  expect(after(() => rmSync(file('new.ts')))).toBe(true);
});

test('what a failed build leaves is never taken for up to date', () => {
  const { file, rebuilds } = project();
  rebuilds();
  writeFileSync(file('app.ts'), 'broken');
  expect(() => rebuilds(() => JSON.parse('broken'))).toThrow();
  writeFileSync(file('app.ts'), 'one');
  expect(rebuilds()).toBe(true);
});
