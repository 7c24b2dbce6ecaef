import { dayOfDate } from '@wildfire-map/core/burned/recency';
import { square } from '@wildfire-map/testing/outlines/providerOutline';
import { expect, test } from 'vitest';
import { reconcile } from './reconcile';
import { testOutline } from './testOutline';

const TODAY = dayOfDate('2026-08-14');
const burn = (id, firedate = '2026-08-10', spot = id) => testOutline(id, square(spot / 10, 40), { firedate });
const stored = Array.from({ length: 50 }, (_, id) => burn(id, id < 45 ? '2026-08-10' : '2026-08-13'));

function after(outlines, more = {}, today = TODAY) {
  const reply = { outlines, skipped: 0, skippedIds: new Set(), firstDay: TODAY - 90, counted: false, ...more };
  const { outlines: kept, doubt } = reconcile(stored, reply, today);
  return { kept: kept.length, doubted: doubt !== null };
}

test('a few withdrawals take effect', () => expect(after(stored.slice(5))).toEqual({ kept: 45, doubted: false }));

test('a partial reply adds its new fires, and removes none', () => {
  expect(after([...stored.slice(30), burn(99)])).toEqual({ kept: 51, doubted: true });
});

test('a reply without the newest fires is capped, unless the provider counted it', () => {
  expect(after(stored.slice(0, 45))).toEqual({ kept: 50, doubted: true });
  expect(after(stored.slice(0, 45), { counted: true })).toEqual({ kept: 45, doubted: false });
});

test('an empty reply erases nothing, and is believed once the rest has aged out', () => {
  expect(after([])).toEqual({ kept: 50, doubted: true });
  expect(after([], {}, TODAY + 31)).toEqual({ kept: 0, doubted: false });
});

test('the same fires under new ids are not doubled', () => {
  expect(after(stored.map((_, id) => burn(id + 1000, '2026-08-10', id)))).toEqual({ kept: 50, doubted: false });
});

test('an outline that turns unreadable keeps its earlier self', () => {
  expect(after(stored.slice(1), { skippedIds: new Set(['e0']) })).toEqual({ kept: 50, doubted: false });
});
