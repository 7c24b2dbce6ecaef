import { useTranslation } from 'react-i18next';
import { LayerTag } from '@/components/mapTab/LayerTag';
import { useDanger } from '@/hooks/useDanger';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

/** Over the map: which day the colours are for, or that an uncoloured map says nothing about danger. */
export function DangerTag() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { isOn, day, tile, absence, staleSince } = useDanger();
  if (!isOn) return null;
  if (absence === 'loading') return <LayerTag icon="hourglass-half" text={t('danger.loading')} />;
  if (!tile) return <LayerTag isWarning icon="triangle-exclamation" text={t('danger.missing')} />;
  const valid = t(`danger.tag.${day}`, { date: format.shortDate(tile.date) });
  const stale = staleSince && t('detail.stale', { age: format.age(staleSince, now) });
  return (
    <LayerTag isWarning={!!stale} icon={stale ? 'clock' : 'gauge-high'} text={stale ? `${valid}\n${stale}` : valid} />
  );
}
