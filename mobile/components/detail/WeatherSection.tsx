import { useTranslation } from 'react-i18next';
import { compassPoint } from '@wildfire-map/core/compass';
import type { WeatherSnapshot } from '@wildfire-map/core/models/weatherSnapshot';
import { Chip } from '@/components/ui/Chip';
import { Fields } from '@/components/ui/Fields';
import { Text } from '@/components/ui/Text';
import type { Cached } from '@/hooks/useCachedQuery';
import { useFormat } from '@/hooks/useFormat';
import { useIsLive } from '@/hooks/useIsLive';
import { DetailSection } from './DetailSection';
import { LoadNotice } from './LoadNotice';

export function WeatherSection({ weather, now }: { weather: Cached<WeatherSnapshot>; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const live = useIsLive();
  const { data } = weather;
  return (
    <DetailSection
      testID="weather"
      title={t('detail.weather.title')}
      chips={data && !live && <Chip tone="accent" label={t('detail.weather.sample')} />}
    >
      <LoadNotice query={weather} unavailable={t('detail.weather.unavailable')} now={now} />
      {data && (
        <>
          <Fields
            fields={[
              { label: t('detail.weather.temperature'), value: format.temperature(data.tempC) },
              { label: t('detail.weather.humidity'), value: format.percent(data.humidityPct) },
              { label: t('detail.weather.windSpeed'), value: format.speed(data.windMs) },
              {
                label: t('detail.weather.windDirection'),
                value: t(`detail.weather.from.${compassPoint(data.windFromDeg)}`),
              },
            ]}
          />
          <Text variant="secondary" color="muted">
            {t('detail.weather.forecast', {
              time: format.shortDateTime(data.forecastTime),
              zone: format.zone(data.forecastTime),
            })}
            {live && ` ${t('detail.weather.credit')}`}
          </Text>
        </>
      )}
    </DetailSection>
  );
}
