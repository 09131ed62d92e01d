import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { createStyles, spacing, useTheme } from '@/theme';

import { Text } from './Text';

const MAX_LABEL_COUNT = 8;
const MIN_BAR_HEIGHT = 3;
const LABEL_WIDTH = 72;

export interface Bar {
  key: string;
  label: string;
  value: number;
  accessibilityLabel?: string;
}

interface BarChartProps {
  label: string;
  bars: Bar[];
  formatValue: (value: number) => string;
  height?: number;
}

/** With more than `MAX_LABEL_COUNT` bars, shows a subset of the labels and only the peak value. */
export function BarChart({ label, bars, formatValue, height = 120 }: BarChartProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxValue = Math.max(0, ...bars.map((bar) => bar.value));
  const peakIndex = bars.findIndex((bar) => bar.value === maxValue);
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);
  const isDense = labelInterval > 1;

  function renderCaption(text: string, color: 'text' | 'textSecondary') {
    return (
      <Text
        variant="caption"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.caption}
      >
        {text}
      </Text>
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.chart}>
      {bars.map((bar, index) => {
        const hasValue = bar.value > 0;
        const barHeight = Math.max(MIN_BAR_HEIGHT, hasValue ? (bar.value / maxValue) * height : 0);
        const showsValue = hasValue && (!isDense || index === peakIndex);
        return (
          <View
            key={bar.key}
            accessible
            role="img"
            aria-label={bar.accessibilityLabel ?? `${bar.label}, ${formatValue(bar.value)}`}
            style={[styles.column, { minHeight: height + 2 * spacing.xl }]}
          >
            {showsValue && renderCaption(formatValue(bar.value), 'text')}
            <View style={styles.bar}>
              <Svg width="100%" height={barHeight}>
                <Rect
                  width="100%"
                  height={barHeight}
                  rx={Math.min(isDense ? 3 : 8, barHeight / 2)}
                  fill={hasValue ? colors.accent : colors.border}
                />
              </Svg>
            </View>
            {renderCaption(index % labelInterval === 0 ? bar.label : '', 'textSecondary')}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(() => ({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  bar: { width: '66%', maxWidth: 44 },
  caption: { width: LABEL_WIDTH, minHeight: spacing.lg },
}));
