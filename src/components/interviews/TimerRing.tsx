import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatMinutesAndSeconds,
  useAnswerTimer,
} from '../../hooks/interviews/useAnswerTimer';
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
  const { remainingSeconds, totalSeconds, extend } =
    useAnswerTimer(durationSeconds);
  const reportExpiry = useEffectEvent(onExpire);

  useEffect(() => {
    if (remainingSeconds === 0) {
      reportExpiry();
    }
  }, [remainingSeconds]);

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

        onPress={() => extend(EXTENSION_SECONDS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center', gap: spacing.sm },
});
