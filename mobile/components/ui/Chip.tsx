import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={12} color={colors[text]} />}
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
