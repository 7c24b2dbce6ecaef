import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { ChoiceProps } from './Choice';
import { Group } from './Group';
import { Icon } from './Icon';
import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ChoiceList<Value extends string | number>({ label, choices, value, onChange }: ChoiceProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label}>
      <Group>
        {choices.map((choice) => (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={choice.value === value}
            disabled={choice.disabled}
            onPress={() => onChange(choice.value)}
            style={rowStyles.row}
          >
            <Text style={rowStyles.texts}>{choice.label}</Text>
            {choice.value === value && <Icon name="check" color={colors.accent} />}
          </Touchable>
        ))}
      </Group>
    </View>
  );
}
