import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { colors, radii, spacing } from '../../theme/tokens';

const PULSE_DURATION_MS = 800;
const LIST_BLOCK_HEIGHTS = [80, 80, 80, 80, 80];

interface SkeletonProps {
  /** The height of each card that is loading, top to bottom. */
  blockHeights?: readonly number[];
}

export function Skeleton({
  blockHeights = LIST_BLOCK_HEIGHTS,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const progress = useLoopProgress(PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.45 * progress.value,
  }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.stack, pulseStyle]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  block: {
    overflow: 'hidden',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  tile: {
    width: 56,
    height: 56,
    maxHeight: '100%',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  lines: {
    flex: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingRight: spacing.xl,
  },
  line: {
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  shortLine: { width: '55%' },
});
