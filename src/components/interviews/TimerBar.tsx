import { MS_PER_SECOND, useCountdown } from '../../hooks/useCountdown';
import { formatMinutesAndSeconds } from '../../utils/interviews/formatMinutesAndSeconds';
import { CountdownTrack } from '../common/CountdownTrack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const EXTENSION_SECONDS = 60;

interface TimerBarProps {
  durationSeconds: number;
  color: string;
  isPaused?: boolean;
}

/** A header timer. Running out discards nothing: the player can finish or add time. */
export function TimerBar({
  durationSeconds,
  color,
  isPaused,
}: TimerBarProps): ReactElement {
  const { t } = useTranslation('interviews');
  const { remainingSeconds, elapsedFraction, addSeconds } = useCountdown(
    durationSeconds * MS_PER_SECOND,
    { isPaused },
  );
  const hasExpired = remainingSeconds === 0;
  useAnnouncement(hasExpired ? t('timer.expiredAnnouncement') : undefined);

  return (
    <Row>
      <CountdownTrack elapsedFraction={elapsedFraction} color={color} />
      <ThemedText
        role="timer"
        variant="subheading"
        color={hasExpired ? colors.warning : colors.text}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.time}
      >
        {hasExpired
          ? t('timer.expired')
          : formatMinutesAndSeconds(remainingSeconds)}
      </ThemedText>
      <Chip
        label={t('timer.addMinute')}
        isSelected={hasExpired}
        onPress={() => addSeconds(EXTENSION_SECONDS)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 40 },
});
