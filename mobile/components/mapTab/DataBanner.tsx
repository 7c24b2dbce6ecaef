import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { DatasetLabel } from '@/components/DatasetLabel';
import { Chip } from '@/components/ui/Chip';
import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/theme';
import type { Detections } from '@/hooks/useDetections';
import { useFormat } from '@/hooks/useFormat';
import { openSheet } from '@/hooks/useMapStore';
import { useNow } from '@/hooks/useNow';
import { useRefresh } from '@/hooks/useRefresh';
import { useTheme } from '@/hooks/useTheme';
import type { DataHealth } from '@/services/judgeData';
import { floatingStyles } from './floatingStyles';
import { sourceName } from './sourceName';

/** How old the data is, and all that is wrong with it. A tap refreshes, and opens the state of each satellite. */
export function DataBanner({ detections, health }: { detections: Detections; health: DataHealth }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const now = useNow();
  const { refresh, refreshing } = useRefresh();
  const { fetchedAt, failure, isLoading, inView } = detections;
  const { staleSince, frozen, offline, incomplete, behind, lacking } = health;

  const notes = [
    frozen && t('map.banner.frozen'),
    incomplete &&
      (behind.length
        ? t('map.banner.behind', { count: behind.length, sources: behind.map(sourceName).join(', ') })
        : t('map.banner.incomplete')),
    lacking && t(`map.banner.${lacking}`),
    inView.trimmed && t('map.banner.trimmed'),
  ].filter((note) => typeof note === 'string');

  return (
    <Glass style={floatingStyles.card}>
      <Touchable
        testID="data-banner"
        accessibilityHint={t('map.banner.hint')}
        aria-live="polite"
        style={styles.banner}
        onPress={() => {
          refresh();
          openSheet({ kind: 'sources' });
        }}
      >
        <View style={styles.line}>
          <View style={styles.updated}>
            <View aria-hidden style={styles.mark}>
              {refreshing || isLoading || health.absence === 'loading' ? (
                <ActivityIndicator size="small" color={colors.icon} />
              ) : (
                <Icon name="arrows-rotate" size={13} />
              )}
            </View>
            <Text variant="secondary" style={styles.text}>
              {fetchedAt
                ? t('map.banner.updated', { time: format.recentTime(fetchedAt, now) })
                : t(failure ? 'map.banner.notLoaded' : 'common.loading')}
            </Text>
          </View>
          <DatasetLabel />
          {offline && <Chip icon="plane" label={t('map.banner.offline')} />}
          {staleSince && <Chip tone="warning" label={t('map.banner.stale', { age: format.age(staleSince, now) })} />}
        </View>
        {notes.map((note) => (
          <Text key={note} variant="caption" color="warning">
            {note}
          </Text>
        ))}
      </Touchable>
    </Glass>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: SIZE.sidePanel,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm, rowGap: SPACE.xs },
  updated: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  mark: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center' },
  text: { flexShrink: 1 },
});
