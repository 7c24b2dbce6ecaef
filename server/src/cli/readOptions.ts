import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

const isoDate = z.iso.date();
const DATE_AND_TIME = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)?)?$/;

/** ISO 8601, to the second. With no zone it is UTC, as in the recordings, and never this machine's zone. */
export function readTime(text: string): number {
  const [, date, time = '00:00', zone = 'Z'] = DATE_AND_TIME.exec(text.trim().toUpperCase()) ?? [];
  const at = isoDate.safeParse(date).success ? Date.parse(`${date}T${time}${zone}`) : NaN;
  if (!(at >= 0)) throw new InvalidArgumentError('It must be a real date and time, such as 2026-08-14T00:00Z.');
  return at - (at % 1000);
}

export const wholeNumber =
  (least: number, most: number) =>
  (text: string): number => {
    const value = /^\d+(e\d+)?$/.test(text) ? Number(text) : NaN;
    if (value >= least && value <= most) return value;
    throw new InvalidArgumentError(`It must be a whole number from ${least} to ${most}.`);
  };
