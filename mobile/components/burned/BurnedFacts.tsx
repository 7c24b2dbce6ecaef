import type { MapBurn } from '@wildfire-map/core/cells/burnedPiece';
import { regionOfBurnedId, type BurnedDetail } from '@wildfire-map/core/models/burnedArea';
import { useTranslation } from 'react-i18next';
import { Fields, type Field } from '@/components/ui/Fields';
import { useBurnWords } from '@/hooks/useBurnWords';
import { useFormat } from '@/hooks/useFormat';

/** Date and area come with the map, so they show at once and offline. The rest follows from the backend. */
export function BurnedFacts({ burn, detail }: { burn: MapBurn; detail: BurnedDetail | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useBurnWords();
  const { burnDate, areaHa } = detail ?? burn;
  const fields: Field[] = [
    { label: t('burned.sheet.burnDate'), value: format.date(burnDate) },
    { label: t('burned.sheet.area'), value: words.size(areaHa) },
  ];
  if (!detail) return <Fields fields={fields} />;

  const { updatedDate, protectedPct, detectionsInside: inside } = detail;
  if (updatedDate)
    fields.push({ label: t(`burned.sheet.updated.${regionOfBurnedId(burn.id)}`), value: format.date(updatedDate) });
  if (protectedPct !== null) {
    fields.push({ label: t('burned.sheet.protected'), value: format.percent(protectedPct, protectedPct < 1 ? 1 : 0) });
  }
  const number = inside && format.number(inside.count);
  // "At least 0" would say nothing.
  const known = inside && (inside.count > 0 || !inside.incomplete);
  fields.push({
    label: t('burned.sheet.inside'),
    value:
      !known || !number
        ? t('burned.sheet.insideUnknown')
        : inside.incomplete
          ? t('burned.sheet.atLeast', { number })
          : number,
    wide: true,
  });
  return <Fields fields={fields} />;
}
