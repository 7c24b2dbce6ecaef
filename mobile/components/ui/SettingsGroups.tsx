import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Group } from './Group';
import { Icon } from './Icon';
import { rowStyles } from './rowStyles';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { Note } from './Note';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Labelled {
  label: string;
  value?: string;
  note?: string;
}

/** `screen` opens another screen, `external` leaves the app, `action` and `destructive` act in place. */
type PressableRow = Labelled & { kind: 'screen' | 'external' | 'action' | 'destructive'; onPress: () => void };

export type SettingsRow = (Labelled & { kind: 'info' }) | PressableRow | (SwitchRowProps & { kind: 'switch' });

export interface SettingsGroup {
  title?: string;
  footer?: string;
  rows: SettingsRow[];
}

const LABEL_COLORS = { info: 'text', screen: 'text', external: 'text', action: 'link', destructive: 'error' } as const;

function Row({ row }: { row: SettingsRow }) {
  if (row.kind === 'switch') return <SwitchRow {...row} />;
  const texts = (
    <View style={rowStyles.texts}>
      <View style={styles.line}>
        <Text color={LABEL_COLORS[row.kind]} style={styles.text}>
          {row.label}
        </Text>
        {row.value !== undefined && (
          <Text color="muted" style={styles.text}>
            {row.value}
          </Text>
        )}
      </View>
      <Note text={row.note} />
    </View>
  );
  if (row.kind === 'info') {
    return (
      <View accessible style={rowStyles.row}>
        {texts}
      </View>
    );
  }
  return (
    <Touchable onPress={row.onPress} style={rowStyles.row}>
      {texts}
      {row.kind === 'screen' && <Icon name="chevron-right" size={13} />}
      {row.kind === 'external' && <Icon name="arrow-up-right-from-square" size={13} />}
    </Touchable>
  );
}

/** Draws settings that are described as data. */
export function SettingsGroups({ groups }: { groups: SettingsGroup[] }) {
  return (
    <View style={styles.groups}>
      {groups.map(({ rows, ...group }, groupIndex) => (
        <Group key={groupIndex} {...group}>
          {rows.map((row, index) => (
            <Row key={index} row={row} />
          ))}
        </Group>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACE.xl },
  // The value drops under its label when the two do not fit side by side.
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
  text: { maxWidth: '100%' },
});
