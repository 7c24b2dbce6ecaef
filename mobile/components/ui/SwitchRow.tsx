import { View } from 'react-native';
import { rowStyles } from './rowStyles';
import { SwitchMark } from './SwitchMark';
import { Note } from './Note';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  label: string;
  note?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ label, note, value, onChange, disabled }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <View style={rowStyles.texts}>
        <Text>{label}</Text>
        <Note text={note} />
      </View>
      <SwitchMark on={value} />
    </Touchable>
  );
}
