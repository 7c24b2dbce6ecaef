import { DAY_MINUTES, DAY_MS } from '@wildfire-map/core/time';
import type { MinuteSpan } from './snapshot';

export const KEPT_DAYS = 15;

/** UTC days since the epoch. */
export const dayOf = (ms: number): number => Math.floor(ms / DAY_MS);

export const firstKeptDay = (now: number): number => dayOf(now) - KEPT_DAYS;

export const spanOfDays = (firstDay: number, days: number): MinuteSpan => ({
  first: firstDay * DAY_MINUTES,
  last: (firstDay + days) * DAY_MINUTES - 1,
});
