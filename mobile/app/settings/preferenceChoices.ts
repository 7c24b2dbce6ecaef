import type { TFunction } from 'i18next';
import { LANGUAGE_CHOICES, MAP_STYLES, UNITS } from '@wildfire-map/core/models/preferences';
import type { Choice } from '@/components/ui/Choice';

export type ChosenPreference = 'language' | 'units' | 'mapStyle';

/** What each preference with a choice screen offers. */
export const preferenceChoices = (t: TFunction): Record<ChosenPreference, Choice<string>[]> => ({
  language: LANGUAGE_CHOICES.map((value) => ({ value, label: t(`settings.languages.${value}`) })),
  units: UNITS.map((value) => ({ value, label: t(`settings.unitSystems.${value}`) })),
  mapStyle: MAP_STYLES.map((value) => ({ value, label: t(`mapStyles.${value}`) })),
});
