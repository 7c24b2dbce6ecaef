import type { BurnedArea } from '../models/burnedArea';
import { DAY_MS, toIsoDate } from '../time';

export const RECENT_DAYS = 30;

/** A fire that is still being updated counts for this long after its start. */
export const LONG_FIRE_DAYS = 90;

/** Burns are shaded in three steps: up to 7 days old, up to 14, and older. */
export const BURN_AGE_BREAKS = [7, 14] as const;

/** Days since the epoch. */
export const dayAt = (ms: number): number => Math.floor(ms / DAY_MS);
export const dayOfDate = (date: string): number => dayAt(Date.parse(date));
export const dateOfDay = (day: number): string => toIsoDate(day * DAY_MS);

export function isRecentBurn(burn: Pick<BurnedArea, 'burnDate' | 'updatedDate'>, today: number): boolean {
  const age = today - dayOfDate(burn.burnDate);
  // A provider's local date can be a day ahead of UTC's.
  if (age <= RECENT_DAYS) return age >= -1;
  return age <= LONG_FIRE_DAYS && burn.updatedDate !== null && today - dayOfDate(burn.updatedDate) <= RECENT_DAYS;
}

/** 0 for the newest burns, up to 2. */
export const burnAgeStep = (day: number, today: number): number =>
  BURN_AGE_BREAKS.filter((days) => today - day > days).length;
