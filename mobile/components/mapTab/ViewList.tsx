import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { useBackAction } from '@/hooks/useBackAction';
import type { Detections } from '@/hooks/useDetections';
import { setListOpen } from '@/hooks/useMapStore';
import type { MapView } from '@/map-page/bridge/pageMessage';
import type { DataHealth } from '@/services/judgeData';
import { DetectionList } from './DetectionList';

interface ViewListProps {
  view: MapView;
  detections: Detections;
  health: DataHealth;
  /** How much of the top the banner covers. */
  top: number;
}

/** What the map shows, as a list that lies over it. */
export function ViewList({ view, detections, health, top }: ViewListProps) {
  useBackAction(() => setListOpen(false));
  return (
    <View testID="view-list" style={StyleSheet.absoluteFill}>
      <Screen scroll={false}>
        <View style={{ height: top + SPACE.sm }} />
        <DetectionList view={view} detections={detections} health={health} />
      </Screen>
    </View>
  );
}
