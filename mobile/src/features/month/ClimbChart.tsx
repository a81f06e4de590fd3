import { formatCents, formatShortAmount } from '@wagelight/core/money/format';
import type { Cents } from '@wagelight/core/money/money';
import type { MonthFigures, MonthSource } from '@wagelight/core/month/figures';
import type { Standing } from '@wagelight/core/month/standing';
import {
  addDays,
  dayOfMonth,
  daysBetween,
  lastDayOf,
  type DayRange,
} from '@wagelight/core/time/calendar';
import { formatDay } from '@wagelight/core/time/format';
import { FONTS, TYPE } from '@wagelight/theme/type';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as Label } from 'react-native-svg';
import { useToday } from '../../store/liveClock';
import { useColors } from '../../ui/theme';

const HEIGHT = 132;
/** The plot leaves room for labels above and below it, and for a dot at either end. */
const TOP = 18;
const BASE = HEIGHT - 20;
const SIDE = 6;
/** "Today" gives way to the first and last dates within this distance of them. */
const LABEL_ROOM = 60;

const LABEL = { fontSize: TYPE.caption.size, fontFamily: FONTS.words.regular };
const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Gross at the end of each week, and on the last day drawn. */
function summaryOf(climb: Cents[], range: DayRange): string {
  const marks = climb.flatMap((cents, index) =>
    index % 7 === 6 || index === climb.length - 1
      ? `${formatCents(cents)} by ${formatDay(addDays(range.from, index))}`
      : [],
  );
  return `Chart of gross through the month: ${marks.join(', ') || 'nothing yet'}`;
}

/** In days since the month began. */
function reachPoint(standing: Standing | undefined): number | null {
  if (standing?.state !== 'projected') return null;
  return dayOfMonth(standing.on) - 1 + (standing.time ? standing.time.hour / 24 : 1);
}

interface ClimbChartProps {
  source: MonthSource;
  figures: MonthFigures;
}

/** Gross climbing day by day toward the amount, with the present pace dotted on to it. */
export function ClimbChart({ source, figures }: ClimbChartProps): ReactElement {
  const {
    threshold,
    work: { range },
  } = source;
  const { climb, gross, progress } = figures;
  const { primary, warning, muted, border, surface } = useColors();
  const [width, setWidth] = useState(0);

  const days = daysBetween(range.from, range.until);
  const amount = progress?.amount ?? 0;
  const x = (day: number): number => SIDE + (day / days) * (width - 2 * SIDE);
  const y = (cents: Cents): number => BASE - (cents / Math.max(gross, amount, 1)) * (BASE - TOP);
  const line = `M${[0, ...climb].map((cents, day) => `${x(day)} ${y(cents)}`).join('L')}`;
  const tip = { cx: x(climb.length), cy: y(gross) };
  const reach = reachPoint(progress?.standing);
  // The corner by the amount's line that the climb leaves free.
  const amountPlace =
    (climb.slice(0, days / 2).at(-1) ?? 0) > amount
      ? ({ dx: width, dy: Math.min(y(amount) + 14, BASE - 4), textAnchor: 'end' } as const)
      : { dy: y(amount) - 6 };
  const todayX = x(daysBetween(range.from, useToday()) + 1);

  return (
    <View
      accessible
      role="img"
      aria-label={summaryOf(climb, range)}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={`${line}V${BASE}Z`} fill={primary.tint} />
          <Path d={`M0 ${BASE}H${width}`} stroke={border} />
          {threshold && (
            <>
              <Path d={`M0 ${y(amount)}H${width}`} stroke={warning.solid} strokeDasharray="4 4" />
              <Label
                {...LABEL}
                fontFamily={FONTS.figures.bold}
                {...amountPlace}
                fill={warning.text}
              >
                {formatShortAmount(threshold.amount)}
              </Label>
            </>
          )}
          <Path {...ROUND} d={line} stroke={primary.solid} strokeWidth={2.5} />
          {reach !== null && (
            <>
              <Path
                {...ROUND}
                d={`M${tip.cx} ${tip.cy}L${x(reach)} ${y(amount)}`}
                stroke={primary.solid}
                strokeWidth={2}
                strokeDasharray="1 5"
              />
              <Circle
                cx={x(reach)}
                cy={y(amount)}
                r={4}
                fill={surface}
                stroke={warning.solid}
                strokeWidth={2}
              />
            </>
          )}
          <Circle {...tip} r={4.5} fill={primary.solid} />
          <Label {...LABEL} dy={HEIGHT - 3} fill={muted}>
            {formatDay(range.from)}
          </Label>
          {todayX > LABEL_ROOM && todayX < width - LABEL_ROOM && (
            <Label {...LABEL} dx={todayX} dy={HEIGHT - 3} textAnchor="middle" fill={primary.text}>
              Today
            </Label>
          )}
          <Label {...LABEL} dx={width} dy={HEIGHT - 3} textAnchor="end" fill={muted}>
            {formatDay(lastDayOf(range))}
          </Label>
        </Svg>
      )}
    </View>
  );
}
