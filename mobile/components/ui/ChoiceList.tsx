import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { ChoiceProps } from './Choice';
import { Group } from './Group';
import { Icon } from './Icon';
import { rowStyles } from './rowStyles';
import { radioProps } from './radioProps';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ChoiceList<Value extends string | number>(props: ChoiceProps<Value>) {
  const { label, choices, value } = props;
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label}>
      <Group>
        {choices.map((choice) => (
          <Touchable key={choice.value} {...radioProps(choice, props)} style={rowStyles.row}>
            <Text style={rowStyles.texts}>{choice.label}</Text>
            {choice.value === value && <Icon name="check" color={colors.accent} />}
          </Touchable>
        ))}
      </Group>
    </View>
  );
}
