import { MS_PER_SECOND, useCountdown } from '../../hooks/useCountdown';
import { formatMinutesAndSeconds } from '../../utils/interviews/formatMinutesAndSeconds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { RingGauge } from '../charts/RingGauge';
import { Chip } from '../common/Chip';
import { ThemedText } from '../common/ThemedText';

const EXTENSION_SECONDS = 30;

interface TimerRingProps {
  durationSeconds: number;
  color: string;
  onExpire: () => void;
}

export function TimerRing({
  durationSeconds,
  color,
  onExpire,
}: TimerRingProps): ReactElement {
  const { t } = useTranslation('interviews');
  const { remainingSeconds, totalSeconds, addSeconds } = useCountdown(
    durationSeconds * MS_PER_SECOND,
    { onExpire },
  );

  return (
    <View style={styles.timer}>
      <RingGauge
        fraction={remainingSeconds / totalSeconds}
        color={color}
        size={104}
      >
        <ThemedText role="timer" variant="title" maxFontSizeMultiplier={1.1}>
          {formatMinutesAndSeconds(remainingSeconds)}
        </ThemedText>
      </RingGauge>
      <Chip
        label={t('timer.addHalfMinute')}
        onPress={() => addSeconds(EXTENSION_SECONDS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center', gap: spacing.sm },
});
