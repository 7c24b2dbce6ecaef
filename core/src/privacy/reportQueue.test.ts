import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_BATCH_BYTES, MAX_BATCH_REPORTS, USAGE_EVENTS, batchSchema, type Observation } from './report';
import {
  EMPTY_QUEUE,
  MAX_WAITING_REPORTS,
  dropExpired,
  enqueue,
  sealBatch,
  settleBatch,
  type ReportQueue,
} from './reportQueue';
import { scrubError } from './scrubError';

const device = { day: '2026-08-14', appVersion: '1.0.0', os: 'android', osVersion: 35 } as const;
const usage = (event, day: string = device.day): Observation => ({ ...device, day, kind: 'usage', event });
const crash = (error): Observation => ({ ...device, kind: 'crash', origin: 'mapPage', ...scrubError(error) });

describe('the report queue', () => {
  it('keeps one count for each event and day', () => {
    const seen = [usage('appOpened'), usage('listOpened'), usage('appOpened'), usage('appOpened', '2026-08-15')];
    expect(seen.reduce(enqueue, EMPTY_QUEUE).waiting.map(({ count }) => count)).toEqual([2, 1, 1]);
  });

  it('gets each event counted once, whichever requests and replies are lost', () => {
    const step = fc.constantFrom(...USAGE_EVENTS, 'delivered', 'requestLost', 'replyLost');
    fc.assert(
      fc.property(fc.array(step, { maxLength: 120, size: 'max' }), (steps) => {
        const received = new Map();
        let queue: ReportQueue = EMPTY_QUEUE;
        let events = 0;
        for (const next of [...steps, 'delivered', 'delivered', 'delivered']) {
          if (USAGE_EVENTS.some((event) => event === next)) {
            queue = enqueue(queue, usage(next));
            events++;
            continue;
          }
          const batch = sealBatch(queue);
          queue = next === 'delivered' ? settleBatch(batch.queue, batch.reports, 'sent') : batch.queue;
          if (next === 'requestLost') continue;
          for (const { sequence, count } of batch.reports) if (!received.has(sequence)) received.set(sequence, count);
        }
        expect([...received.values()].reduce((sum, count) => sum + count, 0)).toBe(events);
      }),
      { seed: 5 },
    );
  });

  it('is bounded, and counts never push out a crash', () => {
    let queue = enqueue(EMPTY_QUEUE, crash(new Error('failed')));
    for (let i = 0; i < 1000; i++) queue = enqueue(queue, { ...usage('appOpened'), osVersion: i });
    expect(queue.waiting.length).toBeLessThanOrEqual(MAX_WAITING_REPORTS);
    expect(queue.waiting[0].kind).toBe('crash');
    expect(queue.waiting.at(-1)?.osVersion).toBe(999);
  });

  it('forgets reports after 30 days', () => {
    const queue = enqueue(EMPTY_QUEUE, usage('appOpened'));
    expect(dropExpired(queue, Date.parse('2026-09-12T23:59Z')).waiting).toHaveLength(1);
    expect(dropExpired(queue, Date.parse('2026-09-13T00:00Z')).waiting).toHaveLength(0);
  });

  it('never makes a batch that the backend finds too large', () => {
    let queue = EMPTY_QUEUE;
    for (let i = 0; i < 100; i++) {
      const stack = `    at ${'f'.repeat(60)} (app.js:9999999:${999_999_999 - i})\n`.repeat(50);
      queue = enqueue(queue, crash({ name: 'QuotaExceededError', message: 'a '.repeat(500), stack }));
    }
    const batch = batchSchema.parse({ id: crypto.randomUUID(), reports: sealBatch(queue).reports });
    expect(batch.reports).toHaveLength(MAX_BATCH_REPORTS);
    expect(JSON.stringify(batch).length).toBeLessThan(MAX_BATCH_BYTES);
  });
});
