import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/theme';
import { floatingStyles } from './floatingStyles';

/** An empty state: a small card when it floats over the map, the whole space otherwise. */
export function Notice({ floating, ...props }: ComponentProps<typeof EmptyState> & { floating?: boolean }) {
  if (!floating) return <EmptyState {...props} />;
  const { icon, title, message, action } = props;
  return (
    <Glass role="status" style={[floatingStyles.card, styles.card, !action && styles.seeThrough]}>
      <View style={styles.heading}>
        <Icon name={icon} size={14} />
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { width: SIZE.sidePanel, gap: SPACE.xs, padding: SPACE.md },
  seeThrough: { pointerEvents: 'none' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flexShrink: 1 },
  action: { marginTop: SPACE.sm },
});
