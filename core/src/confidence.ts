import type { Instrument } from './satellites';

export const CONFIDENCE_LEVELS = ['low', 'nominal', 'high'] as const;
export type ConfidenceLevel = (typeof CONFIDENCE_LEVELS)[number];

const VIIRS_LETTERS = ['l', 'n', 'h'];

/**
 * A feed's confidence as a small number: VIIRS's class as 0 to 2, MODIS's percentage as it is.
 * Null for anything else, because a confidence is never guessed.
 */
export function readConfidence(instrument: Instrument, text: string): number | null {
  const value = text.trim().toLowerCase();
  if (instrument === 'MODIS') return /^\d{1,3}(\.0+)?$/.test(value) && Number(value) <= 100 ? Number(value) : null;
  const code = CONFIDENCE_LEVELS.findIndex((level) => value === level || value === level[0]);
  return code < 0 ? null : code;
}

/** The code's place in CONFIDENCE_LEVELS. */
export function confidenceRank(instrument: Instrument, code: number): number {
  if (instrument === 'VIIRS') return code;
  return code < 30 ? 0 : code < 80 ? 1 : 2;
}

export const confidenceText = (instrument: Instrument, code: number): string =>
  instrument === 'VIIRS' ? VIIRS_LETTERS[code] : String(code);
