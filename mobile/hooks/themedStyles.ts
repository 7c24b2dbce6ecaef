import { StyleSheet } from 'react-native';
import { COLORS, type Colors } from '@/constants/theme';
import { useTheme } from './useTheme';

/** Makes a hook that gives a component its styles in the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(describe(COLORS.light)), dark: StyleSheet.create(describe(COLORS.dark)) };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
