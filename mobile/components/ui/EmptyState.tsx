import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** Stands in for content that is empty or failed to load, and says what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={36} />
      <Text variant="title" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="secondary" color="muted" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xl },
  text: { maxWidth: '100%', textAlign: 'center' },
});
