import { toIso } from './time';

/** Every reply carries this header, so that the app can label sample data and keep it apart from live data. */
export const DATASET_HEADER = 'wildfire-dataset';

/** Replies that are not JSON carry `fetchedAt` in this header. */
export const FETCHED_AT_HEADER = 'wildfire-fetched-at';

const KINDS = ['live', 'sample', 'recorded'] as const;

export interface Dataset {
  kind: (typeof KINDS)[number];
  /** The time at which the backend's clock is held, and the app's with it. Null when it runs. */
  heldAt: number | null;
}

export const LIVE_DATASET: Dataset = { kind: 'live', heldAt: null };

export const formatDataset = ({ kind, heldAt }: Dataset): string =>
  heldAt === null ? kind : `${kind}; at=${toIso(heldAt)}`;

/** Null when the text is not a dataset, as when something other than the backend answered. */
export function parseDataset(text: string): Dataset | null {
  const [name, at] = text.split('; at=');
  const kind = KINDS.find((known) => known === name);
  const heldAt = at === undefined ? null : Date.parse(at);
  return kind && !Number.isNaN(heldAt) ? { kind, heldAt } : null;
}
