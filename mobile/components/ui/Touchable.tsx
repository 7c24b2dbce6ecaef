import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { SIZE } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The web's Pressable answers the space bar only as a button, but keyboards use it for radios and switches too. */
const spaceBarProps = {
  onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || event.repeat) return;
    event.preventDefault();
    if (event.currentTarget instanceof HTMLElement) event.currentTarget.click();
  },
} as object;

/** The base of every control: large enough for a thumb, and dimmed while pressed or disabled. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && (role === 'radio' || role === 'switch') && spaceBarProps)}
      role={role}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  dimmed: { opacity: 0.5 },
});
