import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import type { Detections } from '@/hooks/useDetections';
import { useMapStore } from '@/hooks/useMapStore';
import type { DataHealth } from '@/services/judgeData';
import { AbsenceNotice } from './AbsenceNotice';
import { DataBanner } from './DataBanner';
import { IncidentTag } from './IncidentTag';
import { Notice } from './Notice';
import { STACKING } from './stacking';

interface MapHeaderProps {
  detections: Detections;
  health: DataHealth;
  onBannerBottom: (y: number) => void;
}

/** The banner, and under it whatever must be said about the view. */
export function MapHeader({ detections, health, onBannerBottom }: MapHeaderProps) {
  const { t } = useTranslation();
  const safe = useSafeAreaInsets();
  const isMapClear = useMapStore(({ listOpen, sheet }) => !listOpen && !sheet);
  const sidePanel = useMapStore(({ covered }) => covered.left);
  const hasError = useMapStore(({ mapError }) => mapError !== null);
  const hasHighlight = useMapStore(({ highlight }) => highlight !== null);
  const top = safe.top + SPACE.sm;

  return (
    <View style={[styles.header, { top, left: Math.max(safe.left, sidePanel), right: safe.right }]}>
      <View style={styles.banner} onLayout={({ nativeEvent }) => onBannerBottom(top + nativeEvent.layout.height)}>
        <DataBanner detections={detections} health={health} />
      </View>
      {isMapClear && hasError && (
        <Notice
          floating
          icon="map"
          title={t('map.broken.title')}
          message={t('map.broken.message')}
          action={{ label: t('common.retry'), onPress: () => useMapStore.setState({ mapError: null }) }}
        />
      )}
      {isMapClear && hasHighlight && <IncidentTag />}
      {isMapClear && !hasError && !hasHighlight && <AbsenceNotice floating absence={health.absence} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    zIndex: STACKING.header,
    alignItems: 'flex-start',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  banner: { maxWidth: '100%' },
});
