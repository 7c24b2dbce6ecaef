import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: string;
}

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
