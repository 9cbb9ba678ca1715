import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Polyline, Svg } from 'react-native-svg';
import type { MeterReading } from '../../../api/schema';
import { AppText, WrapRow } from '../../../components/ui';
import { formatHours } from '../../../domain/numbers';
import { theme } from '../../../theme';
import { formatDate } from '../../../utils/formatTime';
import { buildMeterPlot, type PlotPoint } from '../meterPlot';

const LINE_WIDTH = 2.5;
const POINT_RADIUS = 3.5;
// Centers the top and bottom grid lines on their labels.
const INSET = theme.typography.caption.lineHeight / 2;
const GRID_LEVELS = [0, 0.5, 1];

interface Props {
  /** Newest first. */
  readings: MeterReading[];
}

export function MeterChart({ readings }: Props): ReactElement | null {
  const [width, setWidth] = useState(0);
  const plot = buildMeterPlot(readings);
  if (!plot) {
    return null;
  }

  const scaleX = (x: number): number => INSET + x * (width - 2 * INSET);
  const scaleY = (y: number): number => INSET + (1 - y) * (theme.sizes.chart - 2 * INSET);
  const formatPoints = (points: PlotPoint[]): string =>
    points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ');
  const hourLabels = [plot.minimumHours, plot.maximumHours].map(formatHours);
  const dateLabels = [plot.startAt, plot.endAt].map(formatDate);

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of readings between ${hourLabels.join(' and ')}, from ${dateLabels.join(' to ')}`}
      style={styles.chart}
    >
      <View style={styles.hourAxis}>{hourLabels.map(renderAxisLabel)}</View>
      <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={theme.sizes.chart}>
          {plot.lines.map((points, index) => (
            <Polygon
              key={index}
              points={formatPoints([
                { x: points[0].x, y: 0 },
                ...points,
                { x: points[points.length - 1].x, y: 0 },
              ])}
              fill={theme.colors.primaryTint}
            />
          ))}
          {GRID_LEVELS.map(level => (
            <Line
              key={level}
              x1={0}
              x2={width}
              y1={scaleY(level)}
              y2={scaleY(level)}
              stroke={theme.colors.track}
            />
          ))}
          {plot.lines.map((points, index) => (
            <Polyline
              key={index}
              points={formatPoints(points)}
              fill="none"
              stroke={theme.colors.primary}
              strokeWidth={LINE_WIDTH}
              strokeLinejoin="round"
            />
          ))}
          {plot.lines.flat().map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={scaleX(x)}
              cy={scaleY(y)}
              r={POINT_RADIUS}
              fill={theme.colors.primary}
            />
          ))}
        </Svg>
        <WrapRow isJustified>{dateLabels.map(renderAxisLabel)}</WrapRow>
      </View>
    </View>
  );
}

function renderAxisLabel(label: string, index: number): ReactElement {
  return (
    <AppText
      key={index}
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={theme.maxFontScale.compact}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: theme.spacing.sm },
  hourAxis: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: theme.sizes.chart,
  },
  plot: { flex: 1 },
});
