// The solid face alone: the package's FontAwesome6 component would bundle three fonts.
import solidFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Solid.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome6Free.json';
import createIconSet from '@expo/vector-icons/createIconSet';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

const Solid = createIconSet(glyphs, 'FontAwesome6Solid', solidFont);

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 18, color }: IconProps) {
  const { colors } = useTheme();
  return <Solid aria-hidden name={name} size={size} color={color ?? colors.icon} />;
}
