import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { Choice, ChoiceProps } from './Choice';
import { Icon } from './Icon';
import { radioProps } from './radioProps';
import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceRowProps<Value> extends Pick<ChoiceProps<Value>, 'value' | 'onChange'> {
  choice: Choice<Value>;
  style?: StyleProp<ViewStyle>;
}

/** A radio button as a row, with a check mark when it is the chosen one. */
export function ChoiceRow<Value>({ choice, style, ...group }: ChoiceRowProps<Value>) {
  const { colors } = useTheme();
  return (
    <Touchable {...radioProps(choice, group)} style={[rowStyles.row, style]}>
      <Text style={rowStyles.texts}>{choice.label}</Text>
      {choice.value === group.value && <Icon name="check" color={colors.accent} />}
    </Touchable>
  );
}
