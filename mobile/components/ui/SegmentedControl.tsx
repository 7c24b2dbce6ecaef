import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/themedStyles';
import type { ChoiceProps } from './Choice';
import { radioProps } from './radioProps';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string | number>(props: ChoiceProps<Value>) {
  const { label, choices, value } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => (
        <Touchable
          key={choice.value}
          {...radioProps(choice, props)}
          style={[styles.segment, choice.value === value && styles.chosen]}
        >
          <Text variant="label" color={choice.value === value ? 'onAccent' : 'text'}>
            {choice.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.group, backgroundColor: colors.card },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.group,
  },
  chosen: { backgroundColor: colors.accent },
}));
