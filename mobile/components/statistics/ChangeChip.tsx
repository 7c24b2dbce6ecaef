import type { Trend } from '@wildfire-map/core/models/statistics';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { useFormat } from '@/hooks/useFormat';

/** A fall is grey rather than green, since it is no all-clear. */
export function ChangeChip({ trend: { previous, changePct } }: { trend: Trend }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (previous === null) return <Chip label={t('statistics.change.unknown')} />;
  if (changePct === null) return <Chip tone="warning" label={t('statistics.change.new')} />;
  const size = format.percent(Math.abs(changePct), 1);
  if (changePct > 0) return <Chip tone="warning" icon="arrow-trend-up" label={`+${size}`} />;
  return changePct < 0 ? <Chip icon="arrow-trend-down" label={`−${size}`} /> : <Chip label={size} />;
}
