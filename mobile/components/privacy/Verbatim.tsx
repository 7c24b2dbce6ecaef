import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FONTS, SPACE } from '@/constants/theme';

/** Data as the app holds it, for the user to check. Anything but text is shown as JSON. */
export function Verbatim({ value }: { value: unknown }) {
  return (
    // Focusable, so that a keyboard can scroll a screen that has no control.
    <View tabIndex={0}>
      <Text selectable variant="secondary" style={styles.text}>
        {typeof value === 'string' ? value : JSON.stringify(value, null, 2)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONTS.mono, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
