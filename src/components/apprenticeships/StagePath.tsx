import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ApprenticeshipStage } from '../../api/generated/apprenticeshipTrackerApi';
import {
  PROGRESS_STAGES,
  STAGE_APPEARANCE,
} from '../../config/apprenticeships';
import { useContentLayout } from '../../hooks/useContentLayout';
import { colors, radii, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { CountBadge } from '../common/CountBadge';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';

const MAX_PATH_WIDTH = 460;
const STOP_WIDTH = 84;
const STOP_HEIGHT = 82;
const DISC_SIZE = 58;
/** Even stops are in the lower row and odd stops in the upper one. Their labels face outwards. */
const LOWER_DISC_Y = STOP_HEIGHT + DISC_SIZE / 2;
const UPPER_DISC_Y = STOP_HEIGHT - DISC_SIZE / 2;

interface StagePathProps {
  /** The path is solid as far as this stage. */
  currentStage?: ApprenticeshipStage;
  /** The number of applications at each stage, in the order of `PROGRESS_STAGES`. */
  counts?: number[];
  /** Makes the stops radio buttons. */
  onSelect?: (stage: ApprenticeshipStage) => void;
}

/** The five stages of an application as a winding path. */
export function StagePath({
  currentStage,
  counts,
  onSelect,
}: StagePathProps): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const width = Math.min(useContentLayout().contentWidth, MAX_PATH_WIDTH);
  const stepWidth = (width - STOP_WIDTH) / (PROGRESS_STAGES.length - 1);
  const currentIndex = PROGRESS_STAGES.findIndex(
    stage => stage === currentStage,
  );
  const stops = PROGRESS_STAGES.map((stage, index) => ({
    stage,
    isUpper: index % 2 === 1,
    x: STOP_WIDTH / 2 + index * stepWidth,
    y: index % 2 === 1 ? UPPER_DISC_Y : LOWER_DISC_Y,
  }));

  return (
    <View style={styles.path}>
      <Svg aria-hidden width={width} height={2 * STOP_HEIGHT}>
        {stops.slice(1).map((end, index) => {
          const start = stops[index];
          const isTravelled = index < currentIndex;
          return (
            <Path
              key={end.stage}
              d={`M${start.x} ${start.y}C${end.x} ${start.y} ${start.x} ${end.y} ${end.x} ${end.y}`}
              fill="none"
              stroke={isTravelled ? colors.success : colors.borderStrong}
              strokeWidth={isTravelled ? 8 : 5}
              strokeDasharray={isTravelled ? undefined : '0.1 10'}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      {stops.map(({ stage, isUpper, x }, index) => {
        const { art, color } = STAGE_APPEARANCE[stage];
        const isCurrent = index === currentIndex;
        const style = [
          styles.stop,
          isUpper ? styles.upperStop : styles.lowerStop,
          { left: x - STOP_WIDTH / 2 },
        ];
        const content = (
          <>
            <View
              style={[
                styles.disc,
                index <= currentIndex && { backgroundColor: color },
                isCurrent && styles.currentDisc,
              ]}
            >
              <Art name={art} size={DISC_SIZE * 0.62} />
              <CountBadge count={counts?.[index] ?? 0} style={styles.count} />
            </View>
            <ThemedText variant="captionStrong" maxFontSizeMultiplier={1.2}>
              {t(`stages.${stage}`)}
            </ThemedText>
          </>
        );
        return onSelect ? (
          <SpringPressable
            key={stage}
            role="radio"
            aria-checked={isCurrent}
            onPress={() => onSelect(stage)}
            style={style}
          >
            {content}
          </SpringPressable>
        ) : (
          <View key={stage} aria-hidden style={style}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  path: { alignSelf: 'center' },
  stop: {
    position: 'absolute',
    width: STOP_WIDTH,
    height: STOP_HEIGHT,
    alignItems: 'center',
    gap: 2,
  },
  upperStop: { top: 0, flexDirection: 'column-reverse' },
  lowerStop: { bottom: 0 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.secondary,
  },
  currentDisc: { borderWidth: 3, borderColor: colors.white },
  count: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.sm,
    backgroundColor: colors.white,
  },
});
