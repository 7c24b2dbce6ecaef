import { useTranslation } from 'react-i18next';
import { INCIDENT_HISTORY_DAYS, PERSISTENT_HEAT } from '@wildfire-map/core/models/incident';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { useFormat } from '@/hooks/useFormat';

/** Says when a spot is hot day after day, without calling it harmless. */
export function PersistentHeat({ heatDays }: { heatDays: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (heatDays < PERSISTENT_HEAT.days) return null;
  return (
    <Card>
      <IconLine
        icon="repeat"
        title={t('detail.persistent.title', { days: heatDays, total: INCIDENT_HISTORY_DAYS })}
        note={t('detail.persistent.note', { distance: format.distance(PERSISTENT_HEAT.radiusKm) })}
      />
    </Card>
  );
}
