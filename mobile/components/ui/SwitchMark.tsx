import { Switch, View } from 'react-native';
import { COLORS } from '@/constants/theme';

/** The platform's switch, for show: the row around it takes the taps. */
export function SwitchMark({ on }: { on: boolean }) {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={on} trackColor={{ true: COLORS.light.accent }} thumbColor={COLORS.light.onAccent} />
    </View>
  );
}
