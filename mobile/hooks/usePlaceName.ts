import { countryName } from '@wildfire-map/core/countries/countries';
import type { LatLon } from '@wildfire-map/core/geo';
import { useTranslation } from 'react-i18next';
import { useCountry } from './useCountry';
import { useFormat } from './useFormat';

/** A point in words, for a list row: its country, and its position to the given number of decimals. */
export function usePlaceName({ lat, lon }: LatLon, decimals = 2): { country?: string; position: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const code = useCountry(lat, lon);
  const degrees = (value: number, bearing: number) =>
    `${format.number(Math.abs(value), decimals)}°\u00a0${format.compass(value < 0 ? bearing + 180 : bearing)}`;
  return {
    country: code === null ? t('map.list.atSea') : code && countryName(code, format.language),
    position: `${degrees(lat, 0)} ${degrees(lon, 90)}`,
  };
}
