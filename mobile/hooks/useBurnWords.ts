import { burnAgeStep, dayAt, dayOfDate } from '@wildfire-map/core/burned/recency';
import { useTranslation } from 'react-i18next';
import type { ColorSquareProps } from '@/components/ui/ColorSquare';
import { BURNED_COLORS } from '@/constants/palette';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

/** How a burned area's size and age are shown, the same in a list, a link and its sheet. */
export function useBurnWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = dayAt(useNow());
  return {
    size: (areaHa: number | null): string =>
      areaHa === null
        ? t('burned.sizeUnknown')
        : areaHa < 1
          ? t(`burned.underOne.${format.units}`)
          : format.area(areaHa),
    square: (date: string): ColorSquareProps => ({
      fill: BURNED_COLORS[burnAgeStep(dayOfDate(date), today)].light,
      onFill: '#FFFFFF',
    }),
  };
}
