import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/themedStyles';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: colors.card },
}));
