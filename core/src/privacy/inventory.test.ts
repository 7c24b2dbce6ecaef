import { describe, expect, it } from 'vitest';
import { preferencesSchema } from '../models/preferences';
import { INVENTORY, itemsStoredAt } from './inventory';
import { batchSchema, erasureSchema, reportSchema } from './report';
import { undeclaredParts } from './undeclaredParts';

const fieldsOf = (items: typeof INVENTORY) => new Set(items.flatMap(({ fields }) => fields));
const carriedBy = (route: string) => fieldsOf(INVENTORY.filter(({ routes }) => routes?.includes(route)));

describe('the inventory', () => {
  it('declares exactly the fields of reports and erasures', () => {
    const envelope = batchSchema.omit({ reports: true }).shape;
    const shapes = [envelope, ...reportSchema.options.map(({ shape }) => shape)];
    expect(new Set(shapes.flatMap(Object.keys))).toEqual(carriedBy('POST /diagnostics'));
    expect(new Set(Object.keys(erasureSchema.shape))).toEqual(carriedBy('DELETE /diagnostics'));
  });

  it('declares exactly the preferences', () => {
    expect(new Set(Object.keys(preferencesSchema.shape))).toEqual(fieldsOf(itemsStoredAt('store:preferences')));
  });

  it("declares every parameter of a route's path", () => {
    for (const { routes = [], fields } of INVENTORY) {
      expect(fields).toEqual(expect.arrayContaining(routes.join().match(/(?<=:)\w+/g) ?? []));
    }
  });

  it('lets the backend keep only opt-in reports, each with an answer for the stores, and no location', () => {
    const sent = INVENTORY.filter(({ destination }) => destination === 'backend');
    const kept = sent.filter(({ lifetime }) => lifetime !== 'request' && lifetime !== 'minute');
    expect(kept).toEqual(sent.filter(({ purpose }) => purpose === 'reports'));
    expect(kept).toEqual(INVENTORY.filter(({ declaredAs }) => declaredAs));
    expect(kept.map(({ category }) => category)).not.toContain('location');
  });

  it.each([
    ['GET', '/weather?lat=38.71&lon=-9.14', []],
    ['GET', '/danger/today/3/4/2.png?date=2026-08-14', []],
    ['GET', '/stats?window=24&region=PT&lat=38.71', ['lat']],
    ['GET', '/detections?bbox=1,2,3,4', ['GET /detections']],
    ['GET', '/diagnostics', ['GET /diagnostics']],
  ])('finds what is undeclared in %s %s', (method, path, parts) => {
    expect(undeclaredParts(method, path)).toEqual(parts);
  });
});
