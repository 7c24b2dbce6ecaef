import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FloatingButtons } from '@/components/ui/FloatingButtons';
import { Glass } from '@/components/ui/Glass';
import { WindowControl } from '@/components/WindowControl';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/themedStyles';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useLocate } from '@/hooks/useLocate';
import { openSheet, setListOpen, useMapStore } from '@/hooks/useMapStore';
import { floatingStyles } from './floatingStyles';
import { MapCredits } from './MapCredits';
import { STACKING } from './stacking';

/** Under this width, the bar over the list gives up its margins to stay on one line. */
const NARROW = 350;

/** The window chip and the buttons. They float over the map, and lie in a bar under the list, so as to hide no row. */
export function MapControls() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW;
  const safe = useSafeAreaInsets();
  const bottom = useBottomInset();
  const listOpen = useMapStore((state) => state.listOpen);
  const sidePanel = useMapStore(({ covered }) => covered.left);
  const { locate, isLocating } = useLocate();

  return (
    <View style={[styles.controls, { bottom, left: Math.max(safe.left, sidePanel), right: safe.right }]}>
      <View style={[styles.row, listOpen ? styles.bar : styles.floating, listOpen && isNarrow && styles.narrowBar]}>
        <Glass style={[floatingStyles.card, styles.window, listOpen && styles.flat]}>
          <WindowControl />
        </Glass>
        <FloatingButtons
          row={listOpen}
          style={listOpen && styles.flat}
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
      {!listOpen && (
        <View style={styles.foot}>
          <MapCredits />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: { position: 'absolute', zIndex: STACKING.controls, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  floating: {
    alignItems: 'flex-end',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xl,
    pointerEvents: 'box-none',
  },
  bar: {
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  narrowBar: { paddingHorizontal: SPACE.xs },
  flat: { boxShadow: 'none', backgroundColor: colors.background },
  window: { flexShrink: 1 },
  foot: { minHeight: SPACE.xl, justifyContent: 'flex-end', pointerEvents: 'none' },
}));
