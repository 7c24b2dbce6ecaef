import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/themedStyles';
import { Text } from './Text';

interface GroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** An inset group of rows, with a hairline between them. */
export function Group({ title, footer, children }: GroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="muted" style={styles.aside}>
          {title}
        </Text>
      )}
      <View style={styles.rows}>
        {Children.toArray(children).flatMap((row, index) =>
          index > 0 ? [<View key={index} style={styles.divider} />, row] : [row],
        )}
      </View>
      {footer !== undefined && (
        <Text variant="secondary" color="muted" style={styles.aside}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: SPACE.sm },
  aside: { paddingHorizontal: SPACE.lg },
  rows: { borderRadius: RADIUS.group, backgroundColor: colors.card },
  divider: { height: 1, marginLeft: SPACE.lg, backgroundColor: colors.divider },
}));
