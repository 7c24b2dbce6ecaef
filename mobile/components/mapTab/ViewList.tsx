import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BurnedList } from '@/components/burned/BurnedList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/themedStyles';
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
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const burnedOn = usePreferences((preferences) => preferences.burnedOn);
  const [listed, setListed] = useState<'detections' | 'burned'>('detections');
  useBackAction(() => setListOpen(false));
  return (
    <View
      testID="view-list"
      style={[
        StyleSheet.absoluteFill,
        styles.ground,
        { paddingTop: top + SPACE.sm, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.content}>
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
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { backgroundColor: colors.background },
  content: { flex: 1, width: '100%', maxWidth: SIZE.content, alignSelf: 'center' },
  choice: { paddingHorizontal: SPACE.lg },
}));
