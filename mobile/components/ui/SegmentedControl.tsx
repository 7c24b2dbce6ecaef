import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/themedStyles';
import type { ChoiceProps } from './Choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => (
        <Touchable
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          disabled={choice.disabled}
          onPress={() => onChange(choice.value)}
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
