import { batchSchema, receiptSchema } from '@wildfire-map/core/privacy/report';
import { dropExpired, sealBatch, settleBatch } from '@wildfire-map/core/privacy/reportQueue';
import { HOUR_MS, MINUTE_MS } from '@wildfire-map/core/time';
import { ApiFailure } from '../ApiFailure';
import { callBackend } from '../callBackend';
import { NO_REPORTER, saveReporter, useReporter } from './reporterStore';

const FIRST_RETRY_MS = 5000;
const SLOWEST_RETRY_MS = { reports: HOUR_MS, erasures: MINUTE_MS };

let timer: ReturnType<typeof setTimeout> | undefined;
let dueAt = Infinity;
let failures = 0;
let sending = new AbortController();
let latest: Promise<unknown> = Promise.resolve();

const call = (method: 'POST' | 'DELETE', body: unknown, signal?: AbortSignal) =>
  callBackend({ name: 'diagnostics', path: '/diagnostics', method, body, schema: receiptSchema }, signal);

async function sendErasures(): Promise<void> {
  for (const id of useReporter.getState().pendingErasures) {
    await call('DELETE', { id });
    useReporter.setState(({ pendingErasures }) => ({
      pendingErasures: pendingErasures.filter((other) => other !== id),
    }));
    await saveReporter();
  }
}

async function sendReports(signal: AbortSignal): Promise<void> {
  // What is counted from here on waits for the next delivery, or a busy map would keep this one going.
  const { lastSequence } = useReporter.getState();
  while (!signal.aborted) {
    const { id, ...stored } = useReporter.getState();
    if (!id) return;
    const { queue, reports } = sealBatch(dropExpired(stored, Date.now()), lastSequence);
    useReporter.setState(queue);
    // Saved first, or a relaunch could change a report that the backend has already counted.
    if (!(await saveReporter())) throw new Error('The queue could not be saved');
    if (reports.length === 0 || signal.aborted) return;
    try {
      await call('POST', batchSchema.parse({ id, reports }), signal);
      if (!signal.aborted) useReporter.setState((now) => settleBatch(now, reports, 'sent'));
    } catch (error) {
      if (signal.aborted) return;
      const status = error instanceof ApiFailure ? error.status : null;
      // 410: the id was erased from elsewhere, such as another tab of the browser.
      if (status === 410) useReporter.setState(({ pendingErasures }) => ({ ...NO_REPORTER, pendingErasures }));
      // A batch that the backend will never take must not hold up the rest.
      else if (status === 400 || status === 413) useReporter.setState((now) => settleBatch(now, reports, 'refused'));
      else throw error;
    }
  }
}

function schedule(delayMs: number): void {
  clearTimeout(timer);
  dueAt = Date.now() + delayMs;
  timer = setTimeout(deliver, delayMs);
}

/** Brings the next delivery forward, unless a back-off is running. */
export function deliverWithin(delayMs: number): void {
  if (failures === 0 && Date.now() + delayMs < dueAt) schedule(delayMs);
}

/** Sends the pending erasures, then the waiting reports. False if some are left, which are tried again later. */
export function deliver(): Promise<boolean> {
  const delivery = latest.then(async () => {
    clearTimeout(timer);
    dueAt = Infinity;
    try {
      await sendErasures();
      await sendReports(sending.signal);
      failures = 0;
      return true;
    } catch {
      const slowest = SLOWEST_RETRY_MS[useReporter.getState().pendingErasures.length > 0 ? 'erasures' : 'reports'];
      // The random part keeps phones that failed together from coming back together.
      schedule(Math.min(slowest, FIRST_RETRY_MS * 2 ** failures++) * (0.5 + Math.random() / 2));
      return false;
    }
  });
  latest = delivery;
  return delivery;
}

/** Cuts off a batch on its way, and drops the schedule. */
export function stopDelivery(): void {
  sending.abort();
  sending = new AbortController();
  clearTimeout(timer);
  dueAt = Infinity;
  failures = 0;
}
