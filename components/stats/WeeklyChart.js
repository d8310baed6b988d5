import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { COLORS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { calculateFieldGoalPercentage } from '../../functions/domain/totals.js';
import { describeTotals } from '../../utils/format';
import { calculateAxisTicks, createLinePath } from '../../utils/stats/lineChart';
import { AppText } from '../common/AppText';

const PLOT = { top: SPACING.sm, left: 36, height: 96, inset: 18 };
const PLOT_BOTTOM = PLOT.top + PLOT.height;
const LABEL_WIDTH = 48;
const LABEL_HEIGHT = TYPOGRAPHY.micro.lineHeight;
const CHART_HEIGHT = PLOT_BOTTOM + SPACING.sm + LABEL_HEIGHT;

function formatWeek({ startDate }) {
  return dayjs(startDate).format('MMM D');
}

function AxisLabel(textProps) {
  return (
    <AppText variant="micro" color={COLORS.textSecondary} allowFontScaling={false} {...textProps} />
  );
}

/** A line of FG% over weeks, each `{ startDate, totals }`. At least one week must have attempts. */
export function WeeklyChart({ weeks, width }) {
  const percentages = weeks.map((week) => calculateFieldGoalPercentage(week.totals));
  const ticks = calculateAxisTicks(percentages.filter((percentage) => percentage !== null));
  const lastIndex = weeks.length - 1;

  const weekSpacing = (width - PLOT.left - 2 * PLOT.inset) / lastIndex;
  const getX = (index) => PLOT.left + PLOT.inset + index * weekSpacing;
  const getY = (percentage) =>
    PLOT_BOTTOM - ((percentage - ticks[0]) / (ticks.at(-1) - ticks[0])) * PLOT.height;
  const points = percentages.map((percentage, index) =>
    percentage === null ? null : { x: getX(index), y: getY(percentage) },
  );
  const isLabeled = (index) => (lastIndex - index) % 2 === 0;
  const description = weeks
    .map((week) => `Week of ${formatWeek(week)}, ${describeTotals(week.totals)}`)
    .join('. ');

  return (
    <View accessible role="img" aria-label={description}>
      <Svg width={width} height={CHART_HEIGHT}>
        {ticks.map((tick) => (
          <Line
            key={tick}
            x1={PLOT.left}
            x2={width}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={COLORS.divider}
          />
        ))}
        <Path
          d={createLinePath(points)}
          fill="none"
          stroke={COLORS.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.filter(Boolean).map((point) => (
          <Circle
            key={point.x}
            cx={point.x}
            cy={point.y}
            r={point === points[lastIndex] ? 6 : 4.5}
            fill={COLORS.primary}
            stroke={COLORS.card}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {ticks.map((tick) => (
        <AxisLabel key={tick} style={[styles.tickLabel, { top: getY(tick) - LABEL_HEIGHT / 2 }]}>
          {`${tick}%`}
        </AxisLabel>
      ))}
      {weeks.map(
        (week, index) =>
          isLabeled(index) && (
            <AxisLabel
              key={week.startDate}
              align="center"
              style={[styles.weekLabel, { left: getX(index) - LABEL_WIDTH / 2 }]}
            >
              {formatWeek(week)}
            </AxisLabel>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tickLabel: { position: 'absolute', left: 0 },
  weekLabel: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
