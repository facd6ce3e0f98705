import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useSvgId } from '../../hooks/useSvgId';
import { envelopePalette } from '../../theme/lifeDesignPalette';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Floating } from '../common/Floating';
import { ThemedText } from '../common/ThemedText';

interface EnvelopeSceneProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** A sealed envelope that floats above a heading. */
export function EnvelopeScene({
  title,
  message,
  children,
}: EnvelopeSceneProps): ReactElement {
  const sealId = useSvgId();
  const width =
    Math.min(useContentLayout().contentWidth, sizes.maxDialogWidth) * 0.66;

  return (
    <View style={styles.scene}>
      <Floating style={styles.picture}>
        <View aria-hidden style={styles.envelope}>
          <Svg width={width} height={(width * 160) / 240} viewBox="0 0 240 160">
            <Defs>
              <LinearGradient id={sealId} x1="0" y1="0" x2="1" y2="1">
                <Stop offset="0" stopColor={envelopePalette.sealLight} />
                <Stop offset="1" stopColor={envelopePalette.sealDark} />
              </LinearGradient>
            </Defs>
            <Rect
              y={6}
              width={240}
              height={154}
              rx={16}
              fill={envelopePalette.crease}
            />
            <Rect
              width={240}
              height={154}
              rx={16}
              fill={envelopePalette.side}
            />
            <Path
              d="M5 149 106 72a24 24 0 0 1 28 0l101 77a16 16 0 0 1-11 5H16a16 16 0 0 1-11-5z"
              fill={envelopePalette.front}
              stroke={envelopePalette.back}
            />
            <Path
              d="M3 9 104 99a24 24 0 0 0 32 0L237 9z"
              fill={envelopePalette.back}
            />
            <Path
              d="M4 6a16 16 0 0 1 12-6h208a16 16 0 0 1 12 6L136 92a24 24 0 0 1-32 0z"
              fill={envelopePalette.flap}
            />
            <Circle cx={120} cy={95} r={25} fill={envelopePalette.sealDark} />
            <Circle cx={120} cy={92} r={25} fill={`url(#${sealId})`} />
            <Circle
              cx={120}
              cy={92}
              r={19}
              fill="none"
              stroke={envelopePalette.sealLight}
              strokeWidth={1.5}
            />
            <Path
              d="m120 80 3.6 7.6 8.2 1-6 5.7 1.5 8.2-7.3-4-7.3 4 1.5-8.2-6-5.7 8.2-1z"
              fill={colors.primary}
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
        <Art name="sparkles" size={sizes.art} style={styles.sparkles} />
      </Floating>
      <ThemedText role="heading" variant="title" align="center">
        {title}
      </ThemedText>
      <ThemedText align="center">{message}</ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  picture: {
    alignSelf: 'center',
    marginTop: spacing.xxl,
    marginBottom: spacing.lg,
  },
  envelope: { transform: [{ rotate: '-6deg' }] },
  sparkles: { position: 'absolute', top: -spacing.xxl, right: -spacing.xl },
});
