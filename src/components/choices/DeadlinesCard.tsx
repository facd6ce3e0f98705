import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  ApplicationDeadline,
  CourseApplication,
} from '../../api/generated/choicesApi';
import { useEntryCycle } from '../../hooks/courses/useEntryCycle';
import { colors, spacing } from '../../theme/tokens';
import { formatTimeOfDay } from '../../utils/courses/courseText';
import { formatDate } from '../../utils/format';
import { Card } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { SegmentedTabs } from '../common/SegmentedTabs';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';

function DeadlineRow({
  deadline,
}: {
  deadline: ApplicationDeadline;
}): ReactElement {
  const { t } = useTranslation('courses');
  const { date, time, daysLeft } = deadline;
  const day = date ? formatDate(date) : deadline.approximateDate;

  return (
    <Row isWrapping>
      <View style={styles.text}>
        <ThemedText variant="subheading">
          {time
            ? t('deadlines.dateAndTime', {
                date: day,
                time: formatTimeOfDay(time),
              })
            : day}
        </ThemedText>
        <Footnote>{t(`deadlines.${deadline.kind}`)}</Footnote>
      </View>
      {deadline.hasPassed && (
        <Tag label={t('deadlines.passed')} color={colors.textMuted} />
      )}
      {daysLeft !== null && (
        <Tag
          label={
            daysLeft === 0
              ? t('deadlines.today')
              : t('deadlines.daysLeft', { count: daysLeft })
          }
          color={colors.primary}
        />
      )}
    </Row>
  );
}

export function DeadlinesCard({
  application,
}: {
  application: CourseApplication;
}): ReactElement | null {
  const { t } = useTranslation('courses');
  const { cycles, likelyEntryYear } = application;
  const [cycle, setEntryYear] = useEntryCycle(application);

  if (!cycle) {
    return null;
  }
  return (
    <Section title={t('deadlines.title')}>
      <SegmentedTabs
        tabs={cycles.map(item => ({
          value: String(item.entryYear),
          label: t('deadlines.entry', { year: item.entryYear }),
        }))}
        value={String(cycle.entryYear)}
        onChange={setEntryYear}
      />
      <Card style={styles.card}>
        {cycle.isProvisional && (
          <Row>
            <Tag
              label={t('deadlines.provisional')}
              icon={Clock}
              color={colors.warning}
            />
          </Row>
        )}
        {cycle.deadlines.map(deadline => (
          <DeadlineRow key={deadline.kind} deadline={deadline} />
        ))}
      </Card>
      {likelyEntryYear !== null &&
        cycles.every(item => item.entryYear < likelyEntryYear) && (
          <Footnote>{t('deadlines.later', { year: likelyEntryYear })}</Footnote>
        )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
