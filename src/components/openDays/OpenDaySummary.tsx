import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OpenDayEvent } from '../../api/generated/openDaysApi';
import { colors, spacing } from '../../theme/tokens';
import { formatTimeOfDay } from '../../utils/courses/courseText';
import { formatDate } from '../../utils/format';
import { Footnote } from '../common/Footnote';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { DateTile } from './DateTile';

interface OpenDaySummaryProps {
  title: string;
  day: string;
  /** Null for a date that the student entered. */
  event: OpenDayEvent | null;
  trailing?: ReactNode;
}

export function OpenDaySummary({
  title,
  day,
  event,
  trailing,
}: OpenDaySummaryProps): ReactElement {
  const { t } = useTranslation('courses');
  const start = event?.startTime && formatTimeOfDay(event.startTime);
  const end = event?.endTime && formatTimeOfDay(event.endTime);

  return (
    <Row gap={spacing.md}>
      <DateTile day={day} />
      <View style={styles.text}>
        <ThemedText variant="subheading">{title}</ThemedText>
        <Footnote>{formatDate(day)}</Footnote>
        {start ? (
          <Footnote>
            {end
              ? t('openDays.times', { start, end })
              : t('openDays.from', { start })}
          </Footnote>
        ) : null}
        {event?.isSample && (
          <ThemedText variant="captionStrong" color={colors.warning}>
            {t('openDays.sample')}
          </ThemedText>
        )}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
