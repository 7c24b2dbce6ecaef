import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { floatingStyles } from '@/components/mapTab/floatingStyles';
import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useBurnedAreas } from '@/hooks/useBurnedAreas';
import { openSheet } from '@/hooks/useMapStore';

/** Over the map, so that a layer that failed is not taken for unburned ground. The legend says why. */
export function BurnedWarning() {
  const { t } = useTranslation();
  const { shown, problem } = useBurnedAreas();
  if (!shown || !problem) return null;
  return (
    <Glass style={floatingStyles.card}>
      <Touchable onPress={() => openSheet({ kind: 'menu' })} style={styles.line}>
        <Icon name="triangle-exclamation" size={13} />
        <Text variant="secondary" color="warning" style={styles.text}>
          {t('burned.mayBeMissing')}
        </Text>
      </Touchable>
    </Glass>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
  text: { flexShrink: 1 },
});
