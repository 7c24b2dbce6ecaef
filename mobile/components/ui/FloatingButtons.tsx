import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS, SHADOW, SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/themedStyles';
import { useTheme } from '@/hooks/useTheme';
import { Glass } from './Glass';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

export interface FloatingButton {
  icon: IconName;
  label: string;
  onPress: () => void;
  active?: boolean;
  testID?: string;
}

interface FloatingButtonsProps {
  buttons: FloatingButton[];
  row?: boolean;
  /** Places the group. */
  style?: StyleProp<ViewStyle>;
}

/** Buttons joined in a column, or a row, over the map. */
export function FloatingButtons({ buttons, row, style }: FloatingButtonsProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Glass style={[styles.group, row && styles.row, style]}>
      {buttons.map(({ active, ...button }, index) => (
        // Keyed by place, so that a button which changes its label keeps the focus.
        <IconButton
          key={index}
          {...button}
          color={active ? colors.onAccent : colors.text}
          style={[styles.button, index > 0 && (row ? styles.beside : styles.below), active && styles.active]}
        />
      ))}
    </Glass>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { borderRadius: RADIUS.group, overflow: 'hidden', boxShadow: SHADOW },
  button: { width: SIZE.floatingButton, height: SIZE.floatingButton },
  row: { flexDirection: 'row' },
  beside: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  below: { borderTopWidth: 1, borderTopColor: colors.divider },
  active: { backgroundColor: colors.accent },
}));
