import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useCountdown } from '../../hooks/arcade/useCountdown';
import { colors, radii, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const MS_PER_SECOND = 1000;
const WARNING_SECONDS = 10;

interface CountdownBarProps {
  durationMs: number;
  onElapsed: () => void;
}

/** Holds the seconds in its own state, so that a tick renders nothing else. */
export function CountdownBar({
  durationMs,
  onElapsed,
}: CountdownBarProps): ReactElement {
  const { t } = useTranslation('arcade');
  const totalSeconds = durationMs / MS_PER_SECOND;
  const [secondsLeft, setSecondsLeft] = useState(totalSeconds);
  const elapsedFraction = useCountdown(durationMs, onElapsed);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 - elapsedFraction.value }],
  }));
  const color = secondsLeft <= WARNING_SECONDS ? colors.error : colors.primary;

  useAnimatedReaction(
    () => Math.ceil(totalSeconds * (1 - elapsedFraction.value)),
    (seconds, previousSeconds) => {
      if (seconds !== previousSeconds) {
        scheduleOnRN(setSecondsLeft, seconds);
      }
    },
  );

  return (
    <Row
      accessible
      role="timer"
      aria-label={t('secondsLeft', { count: secondsLeft })}
    >
      <ThemedText variant="subheading" color={color} style={styles.seconds}>
        {secondsLeft}
      </ThemedText>
      <View style={styles.track}>
        <Animated.View
          style={[styles.fill, { backgroundColor: color }, fillStyle]}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  seconds: { minWidth: spacing.xl },
  track: {
    flex: 1,
    height: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  fill: { flex: 1, transformOrigin: 'left' },
});
