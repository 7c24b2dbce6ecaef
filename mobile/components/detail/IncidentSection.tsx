import { useTranslation } from 'react-i18next';
import { extentKm } from '@wildfire-map/core/incidentSummary';
import type { Incident } from '@wildfire-map/core/models/incident';
import { DAY_MS } from '@wildfire-map/core/time';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Fields } from '@/components/ui/Fields';
import { Text } from '@/components/ui/Text';
import type { Cached } from '@/hooks/useCachedQuery';
import { useFormat } from '@/hooks/useFormat';
import { DetailSection } from './DetailSection';
import { LoadNotice } from './LoadNotice';
import { TimelineChart } from './TimelineChart';

interface IncidentSectionProps {
  incident: Cached<Incident>;
  now: number;
  onShow: (incident: Incident) => void;
}

/** Detections closer than a sensor pixel have no extent worth stating. */
const ONE_SPOT_KM = 0.375;

function IncidentFacts({ incident, now }: { incident: Incident; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstSeen, lastSeen, incomplete, timeline } = incident;
  const count = format.number(incident.count);
  const { width, height } = extentKm(incident.bbox);
  const extent =
    Math.max(width, height) < ONE_SPOT_KM
      ? t('detail.incident.oneSpot')
      : format.dimensions(Math.max(width, ONE_SPOT_KM), Math.max(height, ONE_SPOT_KM));
  // Within a day of where the history starts, earlier members may be missing.
  const mayBeOlder = Date.parse(firstSeen) - DAY_MS < now - incident.historyDays * DAY_MS;

  return (
    <>
      <Fields
        fields={[
          {
            label: t('detail.incident.count'),
            value: incomplete ? t('detail.incident.atLeast', { number: count }) : count,
            note: incomplete ? t('detail.incident.incomplete') : undefined,
          },
          { label: t('detail.incident.extent'), value: extent },
          {
            label: t('detail.incident.firstSeen'),
            value: format.shortDateTime(firstSeen),
            note: mayBeOlder ? t('detail.incident.orEarlier') : format.age(firstSeen, now),
          },
          {
            label: t('detail.incident.lastSeen'),
            value: format.shortDateTime(lastSeen),
            note: format.age(lastSeen, now),
          },
        ]}
      />
      {timeline.counts.length > 1 && <TimelineChart timeline={timeline} />}
      <Text variant="secondary" color="muted">
        {t('detail.incident.meaning', { distance: format.distance(2) })}
      </Text>
    </>
  );
}

export function IncidentSection({ incident, now, onShow }: IncidentSectionProps) {
  const { t } = useTranslation();
  const { data } = incident;
  return (
    <DetailSection
      testID="incident"
      title={t('detail.incident.title')}
      chips={<Chip tone="warning" label={t('detail.incident.estimated')} />}
    >
      <LoadNotice query={incident} unavailable={t('detail.incident.unavailable')} now={now} />
      {data && (
        <>
          <IncidentFacts incident={data} now={now} />
          <Button icon="expand" label={t('detail.incident.show')} onPress={() => onShow(data)} />
        </>
      )}
    </DetailSection>
  );
}
