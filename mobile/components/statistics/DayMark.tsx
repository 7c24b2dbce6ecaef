import { Circle, Path } from 'react-native-svg';
import { CONFIDENCE_COLORS } from '@/constants/palette';
import { useTheme } from '@/hooks/useTheme';

export const HEAT = CONFIDENCE_COLORS.nominal.fill;

export interface DayLook {
  /** Hollow. */
  partial?: boolean;
  /** A triangle. */
  lacking?: boolean;
  /** A cross. */
  unknown?: boolean;
}

/** A day's point on the chart, and in its key. Shapes tell them apart, so that colour need not. */
export function DayMark({ x, y, partial, lacking, unknown }: DayLook & { x: number; y: number }) {
  const { colors } = useTheme();
  if (unknown) return <Path d={`M${x - 4} ${y - 4}l8 8m0 -8l-8 8`} stroke={colors.icon} strokeWidth={2} />;
  const color = lacking ? colors.warning : HEAT;
  const paint = { stroke: color, strokeWidth: 2, fill: partial ? colors.background : color };
  if (lacking) return <Path d={`M${x} ${y - 5.5}l5.5 9.5h-11z`} strokeLinejoin="round" {...paint} />;
  return <Circle cx={x} cy={y} r={4} {...paint} />;
}
