import { CONFIDENCE_LEVELS, confidenceRank, confidenceText } from '../confidence';
import type { MapDetection } from '../models/detection';
import { SATELLITES } from '../satellites';
import { MINUTE_MS, toIso } from '../time';

export const DEGREE_UNITS = 100_000;
export const DETECTION_ID_LENGTH = 16;

/** A detection in whole numbers, at the precision that the feeds have. */
export interface PackedDetection {
  id: string;
  /** Degrees times DEGREE_UNITS. */
  lat: number;
  lon: number;
  /** Minutes since the epoch. */
  minute: number;
  /** A place in SATELLITES. */
  satellite: number;
  /** From `readConfidence`. */
  confidence: number;
  /** Hundredths of a megawatt. */
  frp: number | null;
  /** 1 at night, 0 by day. */
  night: number;
  /** Hundredths of a kilometre; 0 where the feed gives none. */
  scan: number;
  track: number;
}

/** 0 for low confidence, 1 for nominal, 2 for high. */
export const rankOf = ({ satellite, confidence }: Pick<PackedDetection, 'satellite' | 'confidence'>): number =>
  confidenceRank(SATELLITES[satellite].instrument, confidence);

export function unpackDetection(packed: PackedDetection): MapDetection {
  const { name, source, instrument } = SATELLITES[packed.satellite];
  return {
    id: packed.id,
    lat: packed.lat / DEGREE_UNITS,
    lon: packed.lon / DEGREE_UNITS,
    acquiredAt: toIso(packed.minute * MINUTE_MS),
    source,
    instrument,
    satellite: name,
    confidenceRaw: confidenceText(instrument, packed.confidence),
    confidenceLevel: CONFIDENCE_LEVELS[rankOf(packed)],
    frpMW: packed.frp === null ? null : packed.frp / 100,
    dayNight: packed.night ? 'N' : 'D',
    scanKm: packed.scan ? packed.scan / 100 : null,
    trackKm: packed.track ? packed.track / 100 : null,
  };
}
