import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';

/** Points the way the wind blows, with north up as on the map. */
export function WindArrow({ fromDeg }: { fromDeg: number }) {
  return (
    <View testID="wind-arrow" style={{ transform: [{ rotate: `${fromDeg}deg` }] }}>
      <Icon name="arrow-down" size={20} color={useTheme().colors.accent} />
    </View>
  );
}
