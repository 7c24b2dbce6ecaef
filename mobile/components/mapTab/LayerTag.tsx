import { StyleSheet } from 'react-native';
import { Glass } from '@/components/ui/Glass';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { openSheet } from '@/hooks/useMapStore';
import { floatingStyles } from './floatingStyles';

/** A line over the map about a layer. It opens the menu, where the legend says more. */
export function LayerTag({ icon, text, isWarning }: { icon: IconName; text: string; isWarning?: boolean }) {
  return (
    <Glass style={floatingStyles.card}>
      <Touchable onPress={() => openSheet({ kind: 'menu' })} style={styles.line}>
        <Icon name={icon} size={13} />
        <Text variant="secondary" color={isWarning ? 'warning' : 'text'} style={styles.text}>
          {text}
        </Text>
      </Touchable>
    </Glass>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
  text: { flexShrink: 1 },
});
