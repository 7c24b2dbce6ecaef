import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive' | 'plain';
  icon?: IconName;
}

const TEXT_COLORS = { primary: 'onAccent', secondary: 'link', destructive: 'error', plain: 'link' } as const;

export function Button({ label, variant = 'primary', icon, style, ...props }: ButtonProps) {
  const { colors } = useTheme();
  const fills = {
    primary: colors.accent,
    secondary: TONES.neutral.fill,
    destructive: TONES.danger.fill,
    plain: undefined,
  };
  const color = TEXT_COLORS[variant];
  return (
    <Touchable {...props} style={[styles.button, { backgroundColor: fills[variant] }, style]}>
      {icon && <Icon name={icon} size={16} color={colors[color]} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.group,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
