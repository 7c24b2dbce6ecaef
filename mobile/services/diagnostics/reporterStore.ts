import { reporterIdSchema } from '@wildfire-map/core/privacy/report';
import { EMPTY_QUEUE, reportQueueSchema } from '@wildfire-map/core/privacy/reportQueue';
import { z } from 'zod';
import { create } from 'zustand';
import { localStore } from '../local/localStore';

const reporterSchema = reportQueueSchema.extend({
  /** Null unless the user has opted in. */
  id: reporterIdSchema.nullable(),
  /** Former ids whose reports the backend has yet to erase. They share a record with `id`, so one write moves it here. */
  pendingErasures: z.array(reporterIdSchema),
});

export type Reporter = z.infer<typeof reporterSchema>;

export const NO_REPORTER: Reporter = { ...EMPTY_QUEUE, id: null, pendingErasures: [] };

export const reporterStore = localStore({ name: 'diagnostics', version: 1, schema: reporterSchema });

export const useReporter = create<Reporter>(() => NO_REPORTER);

const SAVE_DELAY_MS = 3000;
let saveTimer: ReturnType<typeof setTimeout> | undefined;
let isLocked = false;

/** False if the record is there but cannot be read. It is then left as it is. */
export async function loadReporter(): Promise<boolean> {
  const stored = await reporterStore.read();
  isLocked = stored.status === 'unreadable' || stored.status === 'newer';
  useReporter.setState(stored.status === 'ok' ? stored.value : NO_REPORTER);
  return !isLocked;
}

export const isReporterLocked = (): boolean => isLocked;

/** Gives up a record that cannot be read. Only "Erase everything" may. */
export async function discardReporter(): Promise<void> {
  await reporterStore.clear();
  isLocked = false;
}

/** True once the phone holds what memory holds. With no id and no erasure pending, that is no record at all. */
export async function saveReporter(): Promise<boolean> {
  clearTimeout(saveTimer);
  saveTimer = undefined;
  const reporter = useReporter.getState();
  if (isLocked) return false;
  if (reporter.id || reporter.pendingErasures.length > 0) return (await reporterStore.save(reporter)) === 'saved';
  return reporterStore.clear().then(
    () => true,
    () => false,
  );
}

/** One write for a whole burst of counts, so that panning the map does not write at every call. */
export function saveReporterSoon(): void {
  saveTimer ??= setTimeout(saveReporter, SAVE_DELAY_MS);
}
