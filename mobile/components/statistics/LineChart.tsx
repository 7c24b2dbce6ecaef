import type { DailyCount } from '@wildfire-map/core/models/statistics';
import { toIsoDate } from '@wildfire-map/core/time';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { FONTS } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { axisTop } from './axisTop';
import { DayMark, HEAT } from './DayMark';

const HEIGHT = 176;
const PLOT = { top: 10, bottom: HEIGHT - 42, right: 4 };
/** Labels keep this size, or they would overlap. The list of daily figures grows with the text instead. */
const LABEL_SIZE = 11;
const DIGIT_WIDTH = 7;

export function LineChart({ daily, label }: { daily: DailyCount[]; label: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const today = toIsoDate(useNow());
  const [width, setWidth] = useState(0);

  const top = axisTop(Math.max(...daily.map(({ count }) => count ?? 0)));
  const left = format.number(top).length * DIGIT_WIDTH + 6;
  const xOf = (day: number): number => left + ((day + 0.5) * (width - left - PLOT.right)) / daily.length;
  const yOf = (count: number): number => PLOT.bottom - (count / top) * (PLOT.bottom - PLOT.top);
  const lettering = { fontFamily: FONTS.regular, fontSize: LABEL_SIZE, fill: colors.muted };

  const grid = [0, top / 2, top].map((count) => (
    <Fragment key={count}>
      <Line x1={left} x2={width} y1={yOf(count)} y2={yOf(count)} stroke={count ? colors.divider : colors.icon} />
      <SvgText x={left - 6} y={yOf(count) + 4} textAnchor="end" {...lettering}>
        {format.number(count)}
      </SvgText>
    </Fragment>
  ));

  const segments = daily.map(({ date, count, partial }, day) => {
    const before = daily[day - 1]?.count ?? null;
    if (before === null || count === null) return null;
    const ends = { x1: xOf(day - 1), y1: yOf(before), x2: xOf(day), y2: yOf(count) };
    return <Line key={date} {...ends} stroke={HEAT} strokeWidth={2.5} strokeDasharray={partial ? '4 5' : undefined} />;
  });

  const days = daily.map(({ date, count, partial, missing }, day) => {
    const [dayOfMonth, month] = format.shortDate(date).split(' ');
    return (
      <Fragment key={date}>
        <DayMark
          x={xOf(day)}
          y={count === null ? PLOT.bottom + 7 : yOf(count)}
          partial={partial}
          lacking={missing.length > 0}
          unknown={count === null}
        />
        {[dayOfMonth, date === today ? t('statistics.chart.today') : month].map((text, line) => (
          <SvgText key={line} x={xOf(day)} y={PLOT.bottom + 22 + 14 * line} textAnchor="middle" {...lettering}>
            {text}
          </SvgText>
        ))}
      </Fragment>
    );
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width="100%" height={HEIGHT}>
          {grid}
          {segments}
          {days}
        </Svg>
      )}
    </View>
  );
}
