import { Fragment, useState } from 'react';
import { type PointerEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { DayActivity } from '@/api/generated';
import { fontFamilies, spacing, typography, useTheme } from '@/theme';
import { formatParisDate } from '@/utils/dates';

import { buildAreaPath, buildLinePath, calculateTicks, splitSegments } from './chartGeometry';
import type { Metric } from './metrics';

const HEIGHT = 168;
const PLOT_TOP = spacing.sm;
const PLOT_BOTTOM = HEIGHT - spacing.xxl;
/** Width of a digit at the caption's font size. */
const CHARACTER_WIDTH = 8;
const DATE_LABEL_SPACING = 88;
const MAX_BAR_WIDTH = 36;

interface DailyChartProps {
  label: string;
  metric: Metric;
  days: DayActivity[];
  /** The index in `days` under the pointer, or null. */
  activeIndex: number | null;
  onActiveIndexChange: (index: number | null) => void;
}

export function DailyChart({
  label,
  metric,
  days,
  activeIndex,
  onActiveIndexChange,
}: DailyChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const color = colors[metric.color];
  const values = days.map(metric.getValue);
  const ticks = calculateTicks(Math.max(...values.map((value) => value ?? 0)), metric.minTickStep);
  const formatTick = metric.formatTick ?? metric.formatValue;
  const tickLength = Math.max(...ticks.map((tick) => formatTick(tick).length));
  const plotLeft = tickLength * CHARACTER_WIDTH + spacing.lg;
  const columnWidth = (width - plotLeft) / days.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.7);
  // Independent of `plotLeft`, so that charts of equal width label the same days.
  const labelInterval = Math.ceil((days.length * DATE_LABEL_SPACING) / width);
  const labelProps = {
    fill: colors.textSecondary,
    fontFamily: fontFamilies.regular,
    fontSize: typography.caption.fontSize,
  };

  const getX = (index: number) => plotLeft + (index + 0.5) * columnWidth;
  const getY = (value: number) =>
    PLOT_BOTTOM - (value / Math.max(...ticks)) * (PLOT_BOTTOM - PLOT_TOP);
  const points = values.map((value, index) =>
    value === null ? null : { x: getX(index), y: getY(value) },
  );

  function handlePointerMove({ nativeEvent }: PointerEvent) {
    const index = Math.floor((nativeEvent.offsetX - plotLeft) / columnWidth);
    onActiveIndexChange(index in days ? index : null);
  }

  function renderAxes() {
    return (
      <>
        {ticks.map((tick) => (
          <Fragment key={tick}>
            <Line x1={plotLeft} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
            <SvgText {...labelProps} x={plotLeft - spacing.sm} y={getY(tick) + 4} textAnchor="end">
              {formatTick(tick)}
            </SvgText>
          </Fragment>
        ))}
        {days.map(
          ({ date }, index) =>
            index % labelInterval === 0 &&
            getX(index) < width - spacing.xxl && (
              <SvgText
                key={date}
                {...labelProps}
                x={getX(index)}
                y={HEIGHT - 4}
                textAnchor="middle"
              >
                {formatParisDate(date, 'd MMM')}
              </SvgText>
            ),
        )}
      </>
    );
  }

  function renderBars() {
    return points.map(
      (point, index) =>
        point && (
          <Rect
            key={index}
            x={point.x - barWidth / 2}
            y={point.y}
            width={barWidth}
            height={PLOT_BOTTOM - point.y}
            rx={Math.min(spacing.xs, barWidth / 3)}
            fill={color}
            opacity={activeIndex === null || activeIndex === index ? 1 : 0.35}
          />
        ),
    );
  }

  function renderLine() {
    return (
      <>
        {splitSegments(points).map((segment, index) => (
          <Fragment key={index}>
            <Path d={buildAreaPath(segment, PLOT_BOTTOM)} fill={color} opacity={0.1} />
            <Path
              d={buildLinePath(segment)}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Fragment>
        ))}
        {points.map((point, index) => {
          const isEndpoint = !points[index - 1] || !points[index + 1];
          const isActive = index === activeIndex;
          if (!point || !(isEndpoint || isActive)) return null;
          return <Circle key={index} cx={point.x} cy={point.y} r={isActive ? 5 : 3} fill={color} />;
        })}
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPointerMove={handlePointerMove}
      onPointerLeave={() => onActiveIndexChange(null)}
    >
      {columnWidth > 0 && (
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={HEIGHT}>
            {renderAxes()}
            {metric.chartKind === 'bar' ? renderBars() : renderLine()}
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  // Out of the flow so that the chart can shrink, and inert so that `offsetX` is the chart's own.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
