import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { fonts, radii, spacing, useTheme } from '@/lib/theme';

import { Text } from './Text';

const HEIGHT = 150;
const MARGIN = { top: 10, right: 8, bottom: 24 };
const TICK_CHARACTER_WIDTH = 6.4;

export interface ChartPoint {
  year: number;
  value: number;
}

export interface ChartSeries {
  label: string;
  color: string;
  /** In year order; at least one series must have a point. */
  points: ChartPoint[];
}

interface LineChartProps {
  title: string;
  series: ChartSeries[];
  formatValue: (value: number) => string;
  /** A shorter form for the axis. `formatValue` is used when it would print two ticks alike. */
  formatTick?: (value: number) => string;
}

/** Yearly series with a read-out that follows a touch. A screen reader steps through the years. */
export function LineChart({ title, series, formatValue, formatTick = formatValue }: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchedYear, setTouchedYear] = useState(Infinity);

  const allPoints = series.flatMap(({ points }) => points);
  const values = allPoints.map(({ value }) => value);
  const firstYear = Math.min(...allPoints.map(({ year }) => year));
  const lastYear = Math.max(...allPoints.map(({ year }) => year));
  const selectedYear = Math.max(firstYear, Math.min(lastYear, touchedYear));

  const y = scaleLinear([Math.min(...values), Math.max(...values)], [HEIGHT - MARGIN.bottom, MARGIN.top]).nice(3);
  const ticks = y.ticks(3);
  const hasDistinctTicks = new Set(ticks.map(formatTick)).size === ticks.length;
  const tickLabels = ticks.map((tick) => (hasDistinctTicks ? formatTick(tick) : formatValue(tick)));
  const plotLeft = Math.max(...tickLabels.map((label) => label.length)) * TICK_CHARACTER_WIDTH + spacing.sm;
  const x = scaleLinear([firstYear, lastYear], [plotLeft, width - MARGIN.right]);
  const yearTicks = [
    ...new Set([0, 1, 2, 3].map((step) => Math.round(firstYear + ((lastYear - firstYear) * step) / 3))),
  ];
  const buildLine = line<ChartPoint>(
    ({ year }) => x(year),
    ({ value }) => y(value),
  );
  const buildArea = area<ChartPoint>(
    ({ year }) => x(year),
    HEIGHT - MARGIN.bottom,
    ({ value }) => y(value),
  );

  const readings = series.map(({ label, color, points }) => {
    const value = points.find(({ year }) => year === selectedYear)?.value;
    return { label, color, value, text: value === undefined ? '—' : formatValue(value) };
  });
  const selectTouchedYear = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedYear(Math.round(x.invert(nativeEvent.locationX)));
  const axisTextProps = { fill: colors.secondaryText, fontFamily: fonts.medium, fontSize: 11 };

  return (
    <View
      accessible
      role="slider"
      aria-label={title}
      aria-valuemin={firstYear}
      aria-valuemax={lastYear}
      aria-valuenow={selectedYear}
      aria-valuetext={`${selectedYear}: ${readings.map(({ label, text }) => `${label} ${text}`).join(', ')}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        setTouchedYear(selectedYear + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={styles.chart}
    >
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick, index) => (
              <G key={tick}>
                <Line x1={plotLeft} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.border} />
                <SvgText x={0} y={y(tick) + 4} {...axisTextProps}>
                  {tickLabels[index]}
                </SvgText>
              </G>
            ))}
            {yearTicks.map((year) => (
              <SvgText
                key={year}
                x={x(year)}
                y={HEIGHT - 4}
                textAnchor={year === firstYear ? 'start' : year === lastYear ? 'end' : 'middle'}
                {...axisTextProps}
              >
                {year}
              </SvgText>
            ))}
            <Line
              x1={x(selectedYear)}
              x2={x(selectedYear)}
              y1={MARGIN.top}
              y2={HEIGHT - MARGIN.bottom}
              stroke={colors.strongBorder}
              strokeDasharray="3 3"
            />
            {series.map(({ label, color, points }) => (
              <G key={label}>
                {series.length === 1 && <Path d={buildArea(points) ?? ''} fill={color} fillOpacity={0.1} />}
                <Path
                  d={buildLine(points) ?? ''}
                  fill="none"
                  stroke={color}
                  strokeWidth={2.4}
                  strokeLinejoin="round"
                  strokeLinecap="round"
                />
              </G>
            ))}
            {readings.map(
              ({ label, color, value }) =>
                value !== undefined && (
                  <Circle
                    key={label}
                    cx={x(selectedYear)}
                    cy={y(value)}
                    r={4.5}
                    fill={color}
                    stroke={colors.card}
                    strokeWidth={1.5}
                  />
                ),
            )}
          </Svg>
        )}
        <View
          testID="chart-touch-area"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedYear}
          onResponderMove={selectTouchedYear}
        />
      </View>
      <View style={styles.readout}>
        <Text variant="control" color={colors.secondaryText}>
          {selectedYear}
        </Text>
        {readings.map(({ label, color, text }) => (
          <View key={label} style={styles.reading}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="control">{text}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  plot: { height: HEIGHT },
  readout: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  reading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
