import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../theme/tokens';

const STAR_COUNT = 34;

// Multiples of irrational steps scatter the stars evenly, in the same pattern on every render.
const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  cx: `${((index * 0.7549 + 0.13 * Math.sin(index * 7)) % 1) * 100}%`,
  cy: `${((index * 0.5698 + 0.04) % 1) * 100}%`,
  r: 0.6 + (index % 3) * 0.35,
  opacity: 0.2 + (index % 4) * 0.12,
}));

export function Starfield(): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        {STARS.map(star => (
          <Circle key={star.cy} {...star} fill={colors.white} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
