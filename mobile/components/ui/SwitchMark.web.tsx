import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/theme';

/** Drawn, because the web's Switch would put a second focusable control inside the row. */
export function SwitchMark({ on }: { on: boolean }) {
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: '#8A9095' },
  on: { alignItems: 'flex-end', backgroundColor: COLORS.light.accent },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: COLORS.light.onAccent },
});
