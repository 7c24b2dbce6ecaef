import { WINDOW_HOURS } from '@wildfire-map/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FloatingButtons } from '@/components/ui/FloatingButtons';
import { Glass } from '@/components/ui/Glass';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useLocate } from '@/hooks/useLocate';
import { openSheet, setListOpen, useMapStore } from '@/hooks/useMapStore';
import { setPreferences, usePreferences } from '@/hooks/usePreferences';
import { floatingStyles } from './floatingStyles';
import { MapCredits } from './MapCredits';
import { STACKING } from './stacking';

/** The window chip, the floating buttons and the credits, along the bottom. */
export function MapControls() {
  const { t } = useTranslation();
  const safe = useSafeAreaInsets();
  const bottom = useBottomInset();
  const hours = usePreferences((preferences) => preferences.windowHours);
  const listOpen = useMapStore((state) => state.listOpen);
  const sidePanel = useMapStore(({ covered }) => covered.left);
  const { locate, isLocating } = useLocate();

  return (
    <View style={[styles.controls, { bottom, left: Math.max(safe.left, sidePanel), right: safe.right }]}>
      <View style={styles.row}>
        <Glass style={[floatingStyles.card, styles.window]}>
          <SegmentedControl
            label={t('map.window.label')}
            choices={WINDOW_HOURS.map((value) => ({ value, label: t(`map.window.${value}`) }))}
            value={hours}
            onChange={(windowHours) => void setPreferences({ windowHours })}
          />
        </Glass>
        <FloatingButtons
          buttons={[
            { icon: 'location-arrow', label: t('map.locate.button'), active: isLocating, onPress: () => void locate() },
            { icon: 'layer-group', label: t('map.menu.button'), onPress: () => openSheet({ kind: 'menu' }) },
            {
              icon: listOpen ? 'map' : 'list',
              label: t(listOpen ? 'map.showMap' : 'map.showList'),
              onPress: () => setListOpen(!listOpen),
            },
          ]}
        />
      </View>
      <View style={styles.foot}>{!listOpen && <MapCredits />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', zIndex: STACKING.controls, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xl,
    pointerEvents: 'box-none',
  },
  window: { flexShrink: 1 },
  foot: { minHeight: SPACE.xl, justifyContent: 'flex-end', pointerEvents: 'none' },
});
