import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { useSvgId } from '../../hooks/useSvgId';
import { woodPalette } from '../../theme/dormPalette';
import { radii, spacing } from '../../theme/tokens';

const PATTERN_SIZE = 47;
/** Each speck as x, y and radius. */
const SPECKS = [
  [4, 6, 1.4],
  [19, 3, 0.9],
  [33, 11, 1.7],
  [12, 19, 1],
  [42, 24, 1.1],
  [25, 27, 1.5],
  [6, 35, 1.8],
  [20, 42, 1],
  [37, 39, 1.3],
];

export function CorkBoard({ children }: { children: ReactNode }): ReactElement {
  const id = useSvgId();
  return (
    <View style={styles.board}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={id}
              width={PATTERN_SIZE}
              height={PATTERN_SIZE}
              patternUnits="userSpaceOnUse"
            >
              {SPECKS.map(([x, y, radius]) => (
                <Circle
                  key={x}
                  cx={x}
                  cy={y}
                  r={radius}
                  fill={woodPalette.corkSpeck}
                  opacity={0.45}
                />
              ))}
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    flexGrow: 1,
    padding: spacing.md,
    paddingTop: spacing.xl,
    borderRadius: radii.control,
    borderWidth: spacing.sm,
    borderColor: woodPalette.dark,
    backgroundColor: woodPalette.cork,
  },
});
