import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import type { StepChart } from '../../../api/generated/activitiesApi';
import { applyOpacity, colors, radii, spacing } from '../../../theme/tokens';
import { formatNumber } from '../../../utils/format';
import { Card } from '../../common/Card';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';

const PLOT_HEIGHT = 104;
const POINT_RADIUS = 5;

interface PlotProps {
  /** `fraction` is the value relative to the largest. */
  points: { label: string; value: string; fraction: number }[];
}

function BarPlot({ points }: PlotProps): ReactElement {
  return (
    <>
      {points.map(({ label, value, fraction }) => (
        <Row key={label}>
          <ThemedText variant="caption" style={styles.barLabel}>
            {label}
          </ThemedText>
          <Row style={styles.fill}>
            <View style={[styles.bar, { width: `${fraction * 75}%` }]} />
            <ThemedText variant="captionStrong">{value}</ThemedText>
          </Row>
        </Row>
      ))}
    </>
  );
}

function LinePlot({ points }: PlotProps): ReactElement {
  const [width, setWidth] = useState(0);
  const positions = points.map(({ fraction }, index) => ({
    x: ((index + 0.5) * width) / points.length,
    y: POINT_RADIUS + (1 - fraction) * (PLOT_HEIGHT - 2 * POINT_RADIUS),
  }));
  const line = positions.map(({ x, y }) => `${x},${y}`).join(' ');
  const area = `${positions[0].x},${PLOT_HEIGHT} ${line} ${width - positions[0].x},${PLOT_HEIGHT}`;

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Polygon points={area} fill={applyOpacity(colors.blue, 0.18)} />
        <Polyline
          points={line}
          fill="none"
          stroke={colors.blue}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {positions.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={POINT_RADIUS}
            fill={colors.white}
          />
        ))}
      </Svg>
      <View style={styles.axis}>
        {points.map(({ label, value }) => (
          <View key={label} style={styles.fill}>
            <ThemedText
              variant="bodyStrong"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {value}
            </ThemedText>
            <ThemedText
              variant="caption"
              align="center"
              color={colors.textMuted}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </ThemedText>
          </View>
        ))}
      </View>
    </View>
  );
}

export function ChartExhibit({ chart }: { chart: StepChart }): ReactElement {
  const maxValue = Math.max(...chart.points.map(point => point.value)) || 1;
  const points = chart.points.map(({ label, value }) => ({
    label,
    value: formatNumber(value),
    fraction: value / maxValue,
  }));
  const Plot = chart.style === 'bar' ? BarPlot : LinePlot;

  return (
    <Card>
      <ThemedText variant="bodyStrong">
        {chart.title}{' '}
        <ThemedText variant="caption" color={colors.textMuted}>
          ({chart.unit})
        </ThemedText>
      </ThemedText>
      <View
        accessible
        role="img"
        aria-label={points
          .map(({ label, value }) => `${label}: ${value}`)
          .join(', ')}
        style={styles.plot}
      >
        <Plot points={points} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  plot: { gap: spacing.sm },
  barLabel: { width: '34%' },
  bar: {
    minWidth: 2,
    height: spacing.lg,
    borderTopRightRadius: radii.small,
    borderBottomRightRadius: radii.small,
    backgroundColor: colors.blue,
  },
  axis: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.borderStrong,
  },
});
