import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCountdown } from '../../hooks/useCountdown';
import { colors, spacing } from '../../theme/tokens';
import { CountdownTrack } from '../common/CountdownTrack';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { usePlayControls } from './PlayContext';

const WARNING_SECONDS = 10;

interface CountdownBarProps {
  durationMs: number;
  onElapsed: () => void;
}

export function CountdownBar({
  durationMs,
  onElapsed,
}: CountdownBarProps): ReactElement {
  const { t } = useTranslation('arcade');
  const { isPaused } = usePlayControls();
  const { remainingSeconds, elapsedFraction } = useCountdown(durationMs, {
    isPaused,
    onExpire: onElapsed,
  });
  const color =
    remainingSeconds <= WARNING_SECONDS ? colors.error : colors.primary;

  return (
    <Row
      accessible
      role="timer"
      aria-label={t('secondsLeft', { count: remainingSeconds })}
    >
      <ThemedText
        variant="subheading"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.seconds}
      >
        {remainingSeconds}
      </ThemedText>
      <CountdownTrack elapsedFraction={elapsedFraction} color={color} />
    </Row>
  );
}

const styles = StyleSheet.create({
  seconds: { minWidth: spacing.xl },
});
