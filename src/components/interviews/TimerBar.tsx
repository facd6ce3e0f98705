import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  formatMinutesAndSeconds,
  useAnswerTimer,
} from '../../hooks/interviews/useAnswerTimer';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { ProgressBar } from '../common/ProgressBar';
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
  const { remainingSeconds, totalSeconds, extend } = useAnswerTimer(
    durationSeconds,
    isPaused,
  );
  const hasExpired = remainingSeconds === 0;
  useAnnouncement(hasExpired ? t('timer.expiredAnnouncement') : undefined);

  return (
    <Row>
      <ProgressBar
        fraction={remainingSeconds / totalSeconds}
        label={t('timer.label')}
        color={color}
        style={styles.fill}
      />
      <ThemedText
        role="timer"
        variant="subheading"
        color={hasExpired ? colors.warning : colors.text}
        align="center"
        style={styles.time}
      >
        {hasExpired
          ? t('timer.expired')
          : formatMinutesAndSeconds(remainingSeconds)}
      </ThemedText>
      <Chip
        label={t('timer.addMinute')}

        isSelected={hasExpired}
        onPress={() => extend(EXTENSION_SECONDS)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  time: { minWidth: 40 },
});
