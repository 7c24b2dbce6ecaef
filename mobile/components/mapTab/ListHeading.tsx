import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/themedStyles';
import { moveCamera } from '@/hooks/useMapStore';
import type { MapView } from '@/map-page/bridge/pageMessage';

const WIDEN_BY_LEVELS = 2;

interface ListHeadingProps {
  title: string;
  subtitle: string;
  /** The view to widen. Null when it is the whole world already. */
  view: MapView | null;
}

/** Heads a list of what is in view, with the way back out for those who cannot pinch. */
export function ListHeading({ title, subtitle, view }: ListHeadingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View accessible role="status" style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </View>
      {view && (
        <Button
          variant="secondary"
          icon="magnifying-glass-minus"
          label={t('map.list.widen')}
          onPress={() =>
            moveCamera({ kind: 'ease', to: { lat: view.lat, lon: view.lon, zoom: view.zoom - WIDEN_BY_LEVELS } })
          }
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
}));
