import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { INVENTORY } from './inventory';
import { USAGE_EVENTS } from './report';

const LIFETIMES = {
  request: 'not recorded',
  minute: 'a minute, in memory',
  session: 'in memory',
  untilReplaced: 'until replaced or erased',
  untilErased: 'until erased',
  untilConfirmed: 'until the backend confirms',
  thirtyDays: '30 days at most',
};

const page = readFileSync(new URL('../../../docs/privacy.md', import.meta.url), 'utf8');
const code = (names: readonly string[]) => names.map((name) => `\`${name}\``).join(', ');

/** The cells of the first table under a heading, without its header. */
function tableUnder(heading: string): string[][] {
  const [table] = /^\|.*(\n\|.*)*/m.exec(page.split(`## ${heading}\n`)[1]) ?? [''];
  const rows = table.split('\n').slice(2);
  return rows.map((row) =>
    row
      .split('|')
      .slice(1, -1)
      .map((cell) => cell.trim()),
  );
}

it('docs/privacy.md lists the inventory', () => {
  const rows = INVENTORY.map(({ name, category, purpose, destination, lifetime, fields }) => [
    name,
    category,
    purpose,
    destination,
    LIFETIMES[lifetime],
    code(fields),
  ]);
  expect(tableUnder('The inventory')).toEqual(rows);
});

it('docs/privacy.md lists the usage events', () => {
  expect(tableUnder('Reports')[0][1]).toBe(`One of: ${code(USAGE_EVENTS)}`);
});

it("docs/privacy.md answers the stores' forms from the inventory", () => {
  const rows = INVENTORY.flatMap(({ name, declaredAs }) =>
    declaredAs ? [[name, declaredAs.apple.join(), declaredAs.google.join()]] : [],
  );
  expect(tableUnder('Store forms')).toEqual(rows);
});
