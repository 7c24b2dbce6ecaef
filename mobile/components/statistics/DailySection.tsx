import type { DailyCount } from '@wildfire-map/core/models/statistics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ExpandableCard } from '@/components/ui/ExpandableCard';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { DayMark, type DayLook } from './DayMark';
import { LineChart } from './LineChart';

const KEY_MARK = 16;

function KeyLine({ text, ...look }: DayLook & { text: string }) {
  return (
    <View style={styles.keyLine}>
      <Svg width={KEY_MARK} height={KEY_MARK}>
        <DayMark x={KEY_MARK / 2} y={KEY_MARK / 2} {...look} />
      </Svg>
      <Text variant="caption" color="muted" style={styles.keyText}>
        {text}
      </Text>
    </View>
  );
}

/** The last seven days: the chart, its key, and the same figures as text. */
export function DailySection({ daily }: { daily: DailyCount[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const known = daily.filter(({ count }) => count !== null);
  const everMissing = [...new Set(known.flatMap(({ missing }) => missing))];
  const missingText = (satellites: string[]) => t('statistics.chart.missing', { satellites: satellites.join(', ') });

  const days = daily.map(({ date, count, partial, missing }) => ({
    date: format.shortDate(date),
    figure: count === null ? t('statistics.chart.unknown') : format.number(count),
    notes:
      count === null
        ? []
        : [partial && t('statistics.chart.partial'), missing.length > 0 && missingText(missing)].filter(
            (note) => note !== false,
          ),
  }));
  const spoken = days.flatMap(({ date, figure, notes }) => [t('statistics.chart.day', { date, figure }), ...notes]);

  return (
    <View style={styles.section}>
      <Text role="heading" variant="strong">
        {t('statistics.chart.title')}
      </Text>
      <LineChart daily={daily} label={t('statistics.chart.label', { days: spoken.join('. ') })} />
      <View style={styles.key}>
        {known.some(({ partial }) => partial) && <KeyLine partial text={t('statistics.chart.partial')} />}
        {everMissing.length > 0 && <KeyLine lacking text={missingText(everMissing)} />}
        {known.length < daily.length && <KeyLine unknown text={t('statistics.chart.unknownKey')} />}
      </View>
      <ExpandableCard title={t('statistics.chart.figures')}>
        {days.map(({ date, figure, notes }) => (
          <View key={date} accessible>
            <View style={styles.figure}>
              <Text>{date}</Text>
              <Text variant="strong">{figure}</Text>
            </View>
            {notes.map((note) => (
              <Note key={note} text={note} />
            ))}
          </View>
        ))}
      </ExpandableCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  key: { gap: SPACE.xs, marginBottom: SPACE.xs },
  keyLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  keyText: { flex: 1 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
});
