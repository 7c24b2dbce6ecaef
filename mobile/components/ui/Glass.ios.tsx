import { BlurView } from 'expo-blur';
import { StyleSheet, type ViewProps } from 'react-native';

/** The ground of whatever floats over the map. */
export function Glass({ style, ...props }: ViewProps) {
  return <BlurView {...props} tint="systemChromeMaterial" intensity={100} style={[styles.clipped, style]} />;
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
