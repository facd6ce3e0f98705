import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { Art } from '../common/Art';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';

export const STOP_SIZE = 78;
/** Larger labels would reach the path between the stops. */
export const MAX_LABEL_FONT_SCALE = 1.3;
const HALO_WIDTH = 11;
const BADGE_SIZE = 28;
const PULSE_DURATION_MS = 900;

const STATUS_COLORS = {
  completed: { face: colors.success, edge: colors.successEdge },
  recommended: { face: colors.primary, edge: colors.primaryEdge },
  available: { face: colors.borderStrong, edge: colors.surfaceRaised },
  locked: { face: colors.surfaceRaised, edge: colors.surface },
};

export interface PathStopProps {
  caption: string;
  title: string;
  art: string;
  status: keyof typeof STATUS_COLORS;
  accessibilityLabel: string;
  onPress: () => void;
}

function PulsingHalo(): ReactElement {
  const progress = useLoopProgress(PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + 0.1 * progress.value }],
  }));
  return <Animated.View style={[styles.halo, pulseStyle]} />;
}

export function PathStop({
  caption,
  title,
  art,
  status,
  accessibilityLabel,
  onPress,
  isReversed,
}: PathStopProps & { isReversed: boolean }): ReactElement {
  const { face, edge } = STATUS_COLORS[status];
  const isLocked = status === 'locked';
  const align = isReversed ? 'right' : 'left';

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      disabled={isLocked}
      onPress={() => onPress()}
      style={[styles.stop, isReversed && styles.reversed]}
    >
      <View>
        {status === 'recommended' && <PulsingHalo />}
        <View style={[styles.disc, styles.edge, { backgroundColor: edge }]} />
        <View style={[styles.disc, { backgroundColor: face }]}>
          <Art
            name={art}
            size={STOP_SIZE * 0.66}
            style={isLocked && styles.dimmed}
          />
        </View>
        {status === 'completed' && (
          <View style={[styles.badge, styles.completedBadge]}>
            <Check
              color={colors.successEdge}
              size={sizes.iconSmall}
              strokeWidth={3.5}
            />
          </View>
        )}
        {isLocked && (
          <View style={[styles.badge, styles.lockedBadge]}>
            <Lock color={colors.text} size={sizes.iconSmall} />
          </View>
        )}
      </View>
      <View style={styles.text}>
        <ThemedText
          variant="caption"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          align={align}
          color={status === 'recommended' ? colors.primary : colors.textMuted}
        >
          {caption}
        </ThemedText>
        <ThemedText
          variant="subheading"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          align={align}
          color={isLocked ? colors.textMuted : colors.text}
        >
          {title}
        </ThemedText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  reversed: { flexDirection: 'row-reverse' },
  disc: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  edge: { position: 'absolute', top: sizes.buttonEdge },
  halo: {
    position: 'absolute',
    top: -HALO_WIDTH + 2,
    left: -HALO_WIDTH,
    width: STOP_SIZE + 2 * HALO_WIDTH,
    height: STOP_SIZE + 2 * HALO_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.primary, 0.22),
  },
  dimmed: { opacity: 0.5 },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  completedBadge: { backgroundColor: colors.white },
  lockedBadge: { backgroundColor: colors.border },
  text: { flexShrink: 1 },
});
