import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BurnedList } from '@/components/burned/BurnedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACE } from '@/constants/theme';
import { useBackAction } from '@/hooks/useBackAction';
import type { Detections } from '@/hooks/useDetections';
import { setListOpen } from '@/hooks/useMapStore';
import { usePreferences } from '@/hooks/usePreferences';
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
  const { t } = useTranslation();
  const burnedOn = usePreferences((preferences) => preferences.burnedOn);
  const [listed, setListed] = useState<'detections' | 'burned'>('detections');
  useBackAction(() => setListOpen(false));
  return (
    <View testID="view-list" style={StyleSheet.absoluteFill}>
      <Screen scroll={false}>
        <View style={{ height: top + SPACE.sm }} />
        {burnedOn && (
          <View style={styles.choice}>
            <SegmentedControl
              label={t('burned.list.label')}
              choices={[
                { value: 'detections', label: t('burned.list.detections') },
                { value: 'burned', label: t('burned.layer') },
              ]}
              value={listed}
              onChange={setListed}
            />
          </View>
        )}
        {burnedOn && listed === 'burned' ? (
          <BurnedList view={view} />
        ) : (
          <DetectionList view={view} detections={detections} health={health} />
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ choice: { paddingHorizontal: SPACE.lg } });
