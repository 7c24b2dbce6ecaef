import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ExpandableCard({ title, children }: { title: string; children: ReactNode }) {
  const [open, setOpen] = useState(false);
  return (
    <Card>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} />
      </Touchable>
      {open && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reaches over the card's padding, so that the whole closed card is the target.
  header: { minHeight: SIZE.row, flexDirection: 'row', alignItems: 'center', margin: -SPACE.md, padding: SPACE.md },
  title: { flex: 1 },
});
