import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, type ColorName, type TypeVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
}

const variants = StyleSheet.create(TYPE);

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const { colors } = useTheme();
  return <NativeText {...props} style={[variants[variant], { color: colors[color] }, style]} />;
}
