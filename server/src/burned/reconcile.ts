import { dayOfDate, isRecentBurn } from '@wildfire-map/core/burned/recency';
import type { Outline } from './outline';
import { OutlineIndex } from './OutlineIndex';
import { isMappedBy } from './sameFire';

/** Providers withdraw a false outline now and then. A reply that lacks more than both of these is partial. */
const ROUTINE_WITHDRAWALS = { count: 3, share: 0.2 };

/** A provider's whole reply, read and checked. */
export interface OutlineReply {
  outlines: Outline[];
  /** Records left out, and the ids of those that had one. */
  skipped: number;
  skippedIds: Set<string>;
  /** The reply says nothing of fires that started before this day. */
  firstDay: number;
  /** The provider said how many there are, and that many came. */
  counted: boolean;
}

export interface Reconciled {
  outlines: Outline[];
  /** Set when the reply cannot be whole. It then adds and updates outlines, but removes none. */
  doubt: string | null;
}

const newestDate = (outlines: Outline[]): string =>
  outlines.reduce((newest, { area }) => (area.burnDate > newest ? area.burnDate : newest), '');

/** What to keep of a source, given its last good copy and a new reply. */
export function reconcile(stored: Outline[], reply: OutlineReply, today: number): Reconciled {
  const isRecent = ({ area }: Outline): boolean => isRecentBurn(area, today);
  const fresh = reply.outlines.filter(isRecent);
  const ids = new Set(reply.outlines.map(({ area }) => area.id));
  const index = new OutlineIndex(fresh);
  const earlier = stored.filter(isRecent);
  // An outline may come back under a new id, or merged into its neighbour.
  const absent = earlier.filter((outline) => !ids.has(outline.area.id) && !isMappedBy(outline, index));
  const isExcused = ({ area }: Outline): boolean =>
    reply.skippedIds.has(area.id) || dayOfDate(area.burnDate) < reply.firstDay;
  const withdrawn = absent.filter((outline) => !isExcused(outline));

  // A WFS server that caps its reply drops the newest fires.
  const looksCapped = !reply.counted && newestDate(withdrawn) > newestDate(fresh);
  const isPartial =
    withdrawn.length > ROUTINE_WITHDRAWALS.count &&
    (looksCapped || withdrawn.length > ROUTINE_WITHDRAWALS.share * earlier.length);
  if (isPartial || (withdrawn.length > 0 && !reply.outlines.length)) {
    const doubt = `the reply lacks ${withdrawn.length} of ${earlier.length} known outlines, which are kept`;
    return { outlines: [...fresh, ...absent], doubt };
  }
  return { outlines: [...fresh, ...absent.filter(isExcused)], doubt: null };
}
