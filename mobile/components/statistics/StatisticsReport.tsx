import type { Statistics } from '@wildfire-map/core/models/statistics';
import type { WindowHours } from '@wildfire-map/core/time';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AbsenceNotice } from '@/components/mapTab/AbsenceNotice';
import { Note } from '@/components/ui/Note';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import type { DataHealth } from '@/services/judgeData';
import { DailySection } from './DailySection';
import { TopCountries } from './TopCountries';
import { TotalSummary } from './TotalSummary';

interface StatisticsReportProps {
  statistics: Statistics | undefined;
  health: DataHealth;
  hours: WindowHours;
  onCountryPress: (countryCode: string) => void;
}

/** The figures of one region and window, or the reason why there are none. */
export function StatisticsReport({ statistics, health, hours, onCountryPress }: StatisticsReportProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  if (health.absence === 'loading') {
    return <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.icon} />;
  }
  if (health.absence || !statistics) {
    return (
      <>
        <AbsenceNotice tab="statistics" absence={health.absence} />
        {statistics?.daily.some(({ count }) => count) && <DailySection daily={statistics.daily} />}
      </>
    );
  }
  const { compared, previous } = statistics.total;
  return (
    <>
      <TotalSummary statistics={statistics} hours={hours} incomplete={health.incomplete} />
      <DailySection daily={statistics.daily} />
      {statistics.top.length > 0 && <TopCountries top={statistics.top} onPress={onCountryPress} />}
      <Note
        text={
          compared === null || previous === null
            ? t('statistics.noMethod')
            : t('statistics.method', { compared: format.number(compared), previous: format.number(previous) })
        }
      />
    </>
  );
}
