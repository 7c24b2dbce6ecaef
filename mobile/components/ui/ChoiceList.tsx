import { View } from 'react-native';
import type { ChoiceProps } from './Choice';
import { ChoiceRow } from './ChoiceRow';
import { Group } from './Group';

export function ChoiceList<Value extends string | number>({ label, choices, ...group }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Group>
        {choices.map((choice) => (
          <ChoiceRow key={choice.value} choice={choice} {...group} />
        ))}
      </Group>
    </View>
  );
}
