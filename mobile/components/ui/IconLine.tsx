import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type ColorName } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { Icon, type IconName } from './Icon';
import { Note } from './Note';
import { Text } from './Text';

interface IconLineProps {
  /** A named icon is an ornament, which gives way to large text. An element carries meaning, and stays. */
  icon: IconName | ReactElement;
  title: string;
  note?: string;
  color?: ColorName;
  /** For a line that only says what is not known. */
  quiet?: boolean;
}

/** A statement beside its icon. */
export function IconLine({ icon, title, note, color = 'text', quiet }: IconLineProps) {
  const hideIcon = useLargeText() && typeof icon === 'string';
  return (
    <View accessible style={styles.line}>
      {!hideIcon && <View style={styles.icon}>{typeof icon === 'string' ? <Icon name={icon} /> : icon}</View>}
      <View style={styles.texts}>
        <Text variant={quiet ? 'secondary' : 'strong'} color={quiet ? 'muted' : color}>
          {title}
        </Text>
        <Note text={note} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.md },
  icon: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, justifyContent: 'center' },
});
