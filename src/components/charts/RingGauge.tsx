import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../theme/tokens';

const RADIUS = 44;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface RingGaugeProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  size: number;
  /** States the value, because the ring is hidden from screen readers. */
  children: ReactNode;
}

export function RingGauge({
  fraction,
  color,
  size,
  children,
}: RingGaugeProps): ReactElement {
  const ring = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 10, fill: 'none' };
  return (
    <View style={[styles.gauge, { width: size, height: size }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={styles.ring}
      >
        <Circle {...ring} stroke={colors.glass} />
        {fraction > 0 && (
          <Circle
            {...ring}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
