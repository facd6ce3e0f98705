import type { ReactElement } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { getItemAt } from '../../../games/collections';
import type { FallingJob } from '../../../games/sector-sort/rules';
import { useCountdown } from '../../../hooks/useCountdown';
import { usePlayControls } from '../PlayContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { sceneColors } from '../../../theme/arcadePalette';
import {
  colors,
  radii,
  sizes,
  spacing,
  springConfig,
} from '../../../theme/tokens';
import { clampNumber } from '../../../utils/arithmetic';
import { Art } from '../../common/Art';
import { ThemedText } from '../../common/ThemedText';

const CARD_WIDTH = 168;
const CANOPY_HEIGHT = 62;
const CARD_HEIGHT = 170;
/** A shorter drag is treated as a slip and sorts nothing. */
const MIN_DRAG_DISTANCE = 30;
/** Where the job stays in relaxed mode and under reduced motion, as a fraction of the fall. */
const HOVER_FRACTION = 0.35;

interface FallingJobCardProps {
  job: FallingJob;
  area: LayoutRectangle;
  durationMs: number;
  isFalling: boolean;
  /** `sectorId` is null when the job reaches the ground. */
  onLand: (sectorId: string | null) => void;
}

/** A drag drops the job into the sector whose column it is released over. */
export function FallingJobCard({
  job: { career, targetSectorIds },
  area,
  durationMs,
  isFalling,
  onLand,
}: FallingJobCardProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { isPaused } = usePlayControls();
  const { elapsedFraction } = useCountdown(durationMs, {
    isPaused: isPaused || !isFalling,
    onExpire: () => onLand(null),
  });
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const fallHeight = area.height - CARD_HEIGHT;
  useAnnouncement(career.title);

  function dropJob(releaseOffsetX: number): void {
    const columnIndex = Math.floor(
      (0.5 + releaseOffsetX / area.width) * targetSectorIds.length,
    );
    onLand(
      getItemAt(
        targetSectorIds,
        clampNumber(columnIndex, 0, targetSectorIds.length - 1),
      ),
    );
  }

  const drag = usePanGesture({
    onUpdate: event => {
      offsetX.value = event.translationX;
      offsetY.value = event.translationY;
    },
    onDeactivate: event => {
      if (
        !event.canceled &&
        Math.hypot(offsetX.value, offsetY.value) >= MIN_DRAG_DISTANCE
      ) {
        scheduleOnRN(dropJob, offsetX.value);
      } else {
        offsetX.value = withSpring(0, springConfig);
        offsetY.value = withSpring(0, springConfig);
      }
    },
  });
  const positionStyle = useAnimatedStyle(() => {
    const fallenFraction =
      isFalling && !isMotionReduced ? elapsedFraction.value : HOVER_FRACTION;
    return {
      transform: [
        { translateX: offsetX.value },
        {
          translateY: Math.min(
            fallHeight,
            fallenFraction * fallHeight + offsetY.value,
          ),
        },
      ],
    };
  });
  const timeLeftStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 - elapsedFraction.value }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        testID="falling-job"
        style={[
          styles.job,
          { left: (area.width - CARD_WIDTH) / 2 },
          positionStyle,
        ]}
      >
        <Svg
          aria-hidden
          width={CARD_WIDTH}
          height={CANOPY_HEIGHT}
          viewBox="0 0 140 52"
        >
          <Path
            d="M20 30 44 52M120 30 96 52M70 30v22"
            stroke={colors.white}
            strokeWidth={1.5}
          />
          <Path
            d="M18 32C22-10 118-10 122 32q-17-10-35 0-17-10-34 0-18-10-35 0"
            fill={sceneColors.awning}
          />
          <Path
            d="M53 32Q54 4 70 .5 86 4 87 32q-17-10-34 0"
            fill={colors.white}
          />
        </Svg>
        <View style={styles.crate}>
          <Art name={career.art} size={sizes.art} />
          <ThemedText
            variant="subheading"
            color={colors.textOnAccent}
            align="center"
            selectable={false}
            maxFontSizeMultiplier={1.3}
          >
            {career.title}
          </ThemedText>
          {isFalling && (
            <Animated.View style={[styles.timeLeft, timeLeftStyle]} />
          )}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  job: { position: 'absolute', top: 0, width: CARD_WIDTH },
  crate: {
    alignItems: 'center',
    overflow: 'hidden',
    padding: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.paper,
  },
  timeLeft: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.xs,
    backgroundColor: sceneColors.awning,
  },
});
