import { LAND_COVERS, type BurnedArea } from '@wildfire-map/core/models/burnedArea';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { LAND_COVER_COLORS } from '@/constants/palette';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

/** The shares as one bar, largest first, then in words in the same order. */
export function LandCoverBar({ shares }: { shares: NonNullable<BurnedArea['landCover']> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = LAND_COVERS.map((cover) => ({ cover, percent: shares[cover] ?? 0 }))
    .filter(({ percent }) => percent > 0)
    .sort((a, b) => b.percent - a.percent);
  const unclassified = parts.reduce((rest, { percent }) => rest - percent, 100);
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {parts.map(({ cover, percent }) => (
          <View key={cover} style={{ flex: percent, backgroundColor: LAND_COVER_COLORS[cover] }} />
        ))}
        {unclassified >= 1 && <View style={{ flex: unclassified }} />}
      </View>
      <View style={styles.rows}>
        {parts.map(({ cover, percent }) => (
          <View key={cover} accessible style={styles.row}>
            <View style={[styles.swatch, { backgroundColor: LAND_COVER_COLORS[cover] }]} />
            <Text variant="secondary" style={styles.name}>
              {t(`burned.cover.${cover}`)}
            </Text>
            <Text variant="secondary">{format.percent(percent, percent < 1 ? 1 : 0)}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 14, flexDirection: 'row', gap: 2, borderRadius: 7, overflow: 'hidden' },
  rows: { gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  name: { flex: 1 },
});
