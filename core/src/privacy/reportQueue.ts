import { z } from 'zod';
import { DAY_MS, toIsoDate } from '../time';
import {
  MAX_BATCH_REPORTS,
  MAX_REPORT_COUNT,
  REPORT_LIFETIME_DAYS,
  reportSchema,
  type Observation,
  type Report,
} from './report';

export const MAX_WAITING_REPORTS = 200;
export const MAX_WAITING_CRASHES = 40;

export const reportQueueSchema = z.object({
  waiting: z.array(reportSchema),
  lastSent: z.array(reportSchema),
  lastSequence: z.int(),
  /** Reports up to this number may have reached the backend, which would ignore a later change to them. */
  sealedSequence: z.int(),
});

export type ReportQueue = z.infer<typeof reportQueueSchema>;

export const EMPTY_QUEUE: ReportQueue = { waiting: [], lastSent: [], lastSequence: 0, sealedSequence: 0 };

/** Reports of this day and before have expired. */
export const lastExpiredDay = (now: number): string => toIsoDate(now - REPORT_LIFETIME_DAYS * DAY_MS);

const isSame = (report: Report, observation: Observation): boolean =>
  Object.entries(observation).every(([field, value]) => String(report[field as keyof Report]) === String(value));

/** The oldest give way. Crashes have a share of their own, so that neither they nor the counts crowd out the other. */
function bound(waiting: Report[]): Report[] {
  const crashes = waiting.filter(({ kind }) => kind === 'crash');
  const counts = waiting.filter(({ kind }) => kind !== 'crash');
  return [...crashes.slice(-MAX_WAITING_CRASHES), ...counts.slice(MAX_WAITING_CRASHES - MAX_WAITING_REPORTS)].sort(
    (a, b) => a.sequence - b.sequence,
  );
}

/** Counts it into a like report of the same day, or else adds one. */
export function enqueue(queue: ReportQueue, observation: Observation): ReportQueue {
  const like = queue.waiting.find((report) => report.sequence > queue.sealedSequence && isSame(report, observation));
  if (like) {
    const counted = { ...like, count: Math.min(like.count + 1, MAX_REPORT_COUNT) };
    return { ...queue, waiting: queue.waiting.map((report) => (report === like ? counted : report)) };
  }
  const sequence = queue.lastSequence + 1;
  return {
    ...queue,
    lastSequence: sequence,
    waiting: bound([...queue.waiting, { ...observation, sequence, count: 1 }]),
  };
}

export function dropExpired(queue: ReportQueue, now: number): ReportQueue {
  const isCurrent = ({ day }: Report): boolean => day > lastExpiredDay(now);
  return { ...queue, waiting: queue.waiting.filter(isCurrent), lastSent: queue.lastSent.filter(isCurrent) };
}

/** The next reports to send, and the queue in which they can no longer change. */
export function sealBatch(
  queue: ReportQueue,
  upToSequence = queue.lastSequence,
): { queue: ReportQueue; reports: Report[] } {
  const reports = queue.waiting.filter(({ sequence }) => sequence <= upToSequence).slice(0, MAX_BATCH_REPORTS);
  const sealedSequence = Math.max(queue.sealedSequence, ...reports.map(({ sequence }) => sequence));
  return { queue: { ...queue, sealedSequence }, reports };
}

/** Takes reports out of the queue once the backend has answered for them. */
export function settleBatch(queue: ReportQueue, reports: Report[], outcome: 'sent' | 'refused'): ReportQueue {
  const sent = new Set(reports.map(({ sequence }) => sequence));
  return {
    ...queue,
    waiting: queue.waiting.filter(({ sequence }) => !sent.has(sequence)),
    lastSent: outcome === 'sent' ? [...queue.lastSent, ...reports].slice(-MAX_BATCH_REPORTS) : queue.lastSent,
  };
}
