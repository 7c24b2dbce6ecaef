import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ColorSquareProps {
  fill: string;
  onFill: string;
  icon?: IconName;
  text?: string;
  size?: number;
}

/** The coloured square of list rows and sheet headers. It widens for a long count. */
export function ColorSquare({ fill, onFill, icon, text, size = SIZE.rowSquare }: ColorSquareProps) {
  return (
    <View style={[styles.square, { backgroundColor: fill, minWidth: size, minHeight: size }]}>
      {icon && <Icon name={icon} size={size * 0.44} color={onFill} />}
      {text !== undefined && (
        <Text variant="label" style={{ color: onFill }}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.xs, borderRadius: RADIUS.card },
});
