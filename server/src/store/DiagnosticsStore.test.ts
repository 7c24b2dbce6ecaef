import { hash, randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@wildfire-map/core/time';
import { crashReport, usageReport } from '@wildfire-map/testing/reports';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DiagnosticsStore, STORAGE_LIMITS } from './DiagnosticsStore';

const NOW = Date.parse('2026-08-14T12:00Z');

function open(limits = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'diagnostics-'));
  const store = new DiagnosticsStore(folder, { ...STORAGE_LIMITS, ...limits });
  const file = join(folder, 'diagnostics.db');
  const reader = new Database(file, { readonly: true });
  onTestFinished(() => {
    reader.close();
    store.close();
    rmSync(folder, { recursive: true });
  });
  const bytes = () => readdirSync(folder).map((name) => readFileSync(join(folder, name), 'latin1'));
  const count = (table = 'reports') => reader.prepare(`SELECT count(*) FROM ${table}`).pluck().get();
  return { store, file, reader, count, files: () => bytes().join() };
}

const marked = (mark: string, sequence = 1) => crashReport({ sequence, stack: [`${mark}:1:1`] });

describe('DiagnosticsStore', () => {
  it('counts a retried batch once, and stores the hash of its id alone', () => {
    const { store, count, files } = open();
    const batch = { id: randomUUID(), reports: [usageReport({ sequence: 1 }), crashReport({ sequence: 2 })] };
    expect([store.add(batch, NOW), store.add(batch, NOW)]).toEqual(['stored', 'stored']);
    expect(count()).toBe(2);
    expect(files()).toContain(hash('sha256', `reporter:${batch.id}`));
    expect(files()).not.toContain(batch.id);
  });

  it('scrubs again what a client did not', () => {
    const { store, files } = open();
    store.add({ id: randomUUID(), reports: [crashReport({ message: 'cannot load chez mamie' })] }, NOW);
    expect(files()).toContain('"cannot load _"');
    expect(files()).not.toContain('mamie');
  });

  it('leaves no byte of an erased id in any file, however its rows were mixed with others', () => {
    const marks = ['markAlpha', 'markBravo', 'markCharlie'];
    const ids = marks.map(() => randomUUID());
    fc.assert(
      fc.property(fc.array(fc.nat(2), { minLength: 30, maxLength: 60 }), (order) => {
        const { store, files, count } = open();
        [0, 1, 2, ...order].forEach((who, turn) => {
          const reports = Array.from({ length: 10 }, (_, i) => marked(marks[who], turn * 10 + i + 1));
          store.add({ id: ids[who], reports }, NOW);
        });
        expect(files()).toContain(marks[1]);
        expect(store.erase(ids[1], NOW)).toBe(true);
        expect(files()).not.toContain(marks[1]);
        expect(files()).not.toContain(hash('sha256', `reporter:${ids[1]}`));
        expect(count()).toBe(10 * (2 + order.filter((who) => who !== 1).length));
      }),
      { seed: 5, numRuns: 5 },
    );
  });

  it('turns away a report that arrives after its erasure, in either letter case', () => {
    const { store, count } = open();
    const id = randomUUID();
    store.erase(id, NOW);
    expect(store.add({ id: id.toUpperCase(), reports: [usageReport()] }, NOW)).toBe('erased');
    expect(count()).toBe(0);
  });

  it('confirms no erasure while a reader keeps the old bytes in the log', () => {
    const { store, reader, files } = open();
    const id = randomUUID();
    store.add({ id, reports: [marked('markHeld')] }, NOW);
    reader.exec('BEGIN; SELECT * FROM reports');
    expect(store.erase(id, NOW)).toBe(false);
    reader.exec('COMMIT');
    expect(store.erase(id, NOW)).toBe(true);
    expect(files()).not.toContain('markHeld');
  });

  it('wipes reports and markers after 30 days, whatever day a report claims', () => {
    const { store, files, count } = open();
    store.add({ id: randomUUID(), reports: [{ ...marked('markOld'), day: '2999-01-01' }] }, NOW);
    store.erase(randomUUID(), NOW);
    store.add({ id: randomUUID(), reports: [marked('markYoung')] }, NOW + DAY_MS);
    store.expire(NOW + 30 * DAY_MS);
    expect(files()).not.toContain('markOld');
    expect([count(), count('erasures')]).toEqual([1, 0]);
  });

  it('refuses reports past its size, keeps those it has, and takes more once there is room', () => {
    const { store, file, count } = open({ bytes: 100_000 });
    const reports = Array.from({ length: 40 }, (_, i) => crashReport({ sequence: i + 1 }));
    const ids = Array.from({ length: 30 }, () => randomUUID());
    const outcomes = ids.map((id) => store.add({ id, reports }, NOW));
    expect(outcomes.at(-1)).toBe('full');
    expect(count()).toBe(40 * outcomes.indexOf('full'));
    store.expire(NOW);
    expect(statSync(file).size).toBeLessThan(130_000);
    for (const id of ids.slice(0, 3)) store.erase(id, NOW);
    expect(store.add({ id: randomUUID(), reports }, NOW)).toBe('stored');
  });

  it('bounds the reports of one id, and the markers', () => {
    const { store, count } = open({ reportsPerId: 2, erasures: 3 });
    const id = randomUUID();
    const outcomes = [1, 2, 3].map((sequence) => store.add({ id, reports: [usageReport({ sequence })] }, NOW));
    expect(outcomes).toEqual(['stored', 'stored', 'idFull']);
    for (let i = 0; i < 10; i++) store.erase(randomUUID(), NOW);
    expect(count('erasures')).toBe(3);
  });
});
