import { useColorScheme } from 'react-native';
import { COLORS, type Colors, type Scheme } from '@/constants/theme';

export function useTheme(): { scheme: Scheme; colors: Colors } {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { scheme, colors: COLORS[scheme] };
}
