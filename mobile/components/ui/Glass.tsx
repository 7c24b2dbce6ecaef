import { View, type ViewProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** The ground of whatever floats over the map. Only iOS can blur a web view cheaply, so here it is nearly opaque. */
export function Glass({ style, ...props }: ViewProps) {
  return <View {...props} style={[{ backgroundColor: useTheme().colors.glass }, style]} />;
}
