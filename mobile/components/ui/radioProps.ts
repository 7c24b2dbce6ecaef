import type { Choice, ChoiceProps } from './Choice';
import type { TouchableProps } from './Touchable';

/** Makes a Touchable one radio button of its group. */
export const radioProps = <Value>(
  choice: Choice<Value>,
  group: Pick<ChoiceProps<Value>, 'value' | 'onChange'>,
): TouchableProps => ({
  role: 'radio',
  'aria-checked': choice.value === group.value,
  disabled: choice.disabled,
  onPress: () => group.onChange(choice.value),
});
