import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { Note } from './Note';
import { Text } from './Text';

export interface Field {
  label: string;
  value: string;
  /** A plain line on what the value means. */
  note?: string;
  /** Takes a row to itself. */
  wide?: boolean;
}

/** Small labels over values, in two columns, or in one when text is large. */
export function Fields({ fields }: { fields: Field[] }) {
  const oneColumn = useLargeText();
  return (
    <View style={styles.grid}>
      {fields.map(({ label, value, note, wide }) => (
        <View key={label} accessible style={wide || oneColumn ? styles.whole : styles.half}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text>{value}</Text>
          <Note text={note} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACE.md },
  half: { width: '49%' },
  whole: { width: '100%' },
});
