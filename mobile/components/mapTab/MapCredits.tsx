import { baseMapCredit, isBaseMapApproximate } from '@wildfire-map/core/baseMap';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { FONTS, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/themedStyles';
import { useBaseMap } from '@/hooks/useBaseMap';
import { useMapStore } from '@/hooks/useMapStore';
import { usePreferences } from '@/hooks/usePreferences';

/** Small print that keeps its size: the map menu and About give the credits in full, at the user's text size. */
export function MapCredits() {
  const { t } = useTranslation();
  const styles = useStyles();
  const baseMap = useBaseMap();
  const withImagery = usePreferences(({ mapStyle }) => mapStyle !== 'standard');
  const isApproximate = useMapStore(({ view }) => isBaseMapApproximate(view?.zoom ?? 0, baseMap));
  return (
    <Text color="muted" allowFontScaling={false} style={styles.credits}>
      {isApproximate && (
        <Text allowFontScaling={false} style={styles.warning}>
          {t('map.approximate')}
          {' · '}
        </Text>
      )}
      {baseMapCredit(withImagery, baseMap)}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  credits: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.glass,
    fontSize: 10,
    lineHeight: 15,
  },
  warning: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15 },
}));
