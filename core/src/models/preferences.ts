import { z } from 'zod';
import { WINDOW_HOURS } from '../time';

export const LANGUAGES = ['en', 'fr'] as const;
export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export const UNITS = ['metric', 'imperial'] as const;
export const MAP_STYLES = ['standard', 'satellite', 'hybrid'] as const;
export const DANGER_DAYS = ['today', 'tomorrow'] as const;

export const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES),
  units: z.enum(UNITS),
  mapStyle: z.enum(MAP_STYLES),
  dangerOn: z.boolean(),
  dangerDay: z.enum(DANGER_DAYS),
  burnedOn: z.boolean(),
  windowHours: z.literal(WINDOW_HOURS),
  disclaimerAccepted: z.boolean(),
  diagnosticsOptIn: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Language = (typeof LANGUAGES)[number];
export type Units = Preferences['units'];
export type MapStyle = Preferences['mapStyle'];

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  units: 'metric',
  mapStyle: 'standard',
  dangerOn: false,
  dangerDay: 'today',
  burnedOn: false,
  windowHours: 24,
  disclaimerAccepted: false,
  diagnosticsOptIn: false,
};

/** "system" takes the first of the device's languages that the app speaks. */
export function resolveLanguage(choice: Preferences['language'], device: readonly (string | null)[]): Language {
  if (choice !== 'system') return choice;
  return device.find((code): code is Language => LANGUAGES.some((known) => known === code)) ?? 'en';
}
