import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { colors, typography } from '../../theme/tokens';

const HEIGHT = 140;
const PADDING = 10;
const CHARACTER_WIDTH = 7.5;

interface LineChartProps {
  values: number[];
  /** The number of positions along the horizontal axis, which `values` may not have filled yet. */
  slotCount: number;
  /** The top of the vertical axis. The bottom is zero, or the lowest value if that is negative. */
  maxValue: number;
  color: string;
  formatValue: (value: number) => string;
  /** Describes the data for screen readers. */
  label: string;
}

export function LineChart({
  values,
  slotCount,
  maxValue,
  color,
  formatValue,
  label,
}: LineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const minValue = Math.min(0, ...values);
  const axisWidth = formatValue(maxValue).length * CHARACTER_WIDTH + PADDING;
  const getX = (index: number) =>
    axisWidth +
    ((width - axisWidth - PADDING) * index) / Math.max(1, slotCount - 1);
  const getY = (value: number) =>
    PADDING +
    ((HEIGHT - 2 * PADDING) * (maxValue - value)) / (maxValue - minValue);
  const linePoints = values
    .map((value, index) => `${getX(index)},${getY(value)}`)
    .join(' ');
  const lastIndex = values.length - 1;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {[0, maxValue / 2, maxValue].map(value => (
            <Fragment key={value}>
              <Line
                x1={axisWidth}
                x2={width - PADDING}
                y1={getY(value)}
                y2={getY(value)}
                stroke={value === 0 ? colors.borderStrong : colors.border}
              />
              <Text
                x={axisWidth - PADDING}
                y={getY(value) + 4}
                textAnchor="end"
                fill={colors.textMuted}
                fontFamily={typography.caption.fontFamily}
                fontSize={typography.caption.fontSize}
              >
                {formatValue(value)}
              </Text>
            </Fragment>
          ))}
          <Polygon
            points={`${getX(0)},${getY(0)} ${linePoints} ${getX(lastIndex)},${getY(0)}`}
            fill={color}
            opacity={0.18}
          />
          <Polyline
            points={linePoints}
            fill="none"
            stroke={color}
            strokeWidth={3}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle
            cx={getX(lastIndex)}
            cy={getY(values[lastIndex])}
            r={5}
            fill={colors.white}
            stroke={color}
            strokeWidth={3}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
