import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClassQuestReport } from '../../api/generated/classQuestsApi';
import { colors, gradients, spacing } from '../../theme/tokens';
import { formatShortDate } from '../../utils/format';
import { GradientPanel } from '../arcade/GradientPanel';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { QuestTrail } from './QuestTrail';

export function QuestBanner({
  report,
}: {
  report: ClassQuestReport;
}): ReactElement {
  const { t } = useTranslation('teacher');
  const {
    art,
    title,
    isOpen,
    dueOn,
    finishedCount,
    studentCount,
    targetCount,
  } = report;
  const dateText = t(isOpen ? 'quests.due' : 'quests.ended', {
    date: formatShortDate(dueOn),
  });
  return (
    <GradientPanel
      stops={[gradients.university[0], gradients.careers[0]]}
      style={styles.panel}
    >
      <Row gap={spacing.md} style={styles.heading}>
        <Art name={art} size={56} />
        <View style={styles.text}>
          <ThemedText role="heading" variant="heading">
            {title}
          </ThemedText>
          <ThemedText variant="captionStrong" color={colors.primary}>
            {`${dateText} · ${t('quests.finishedCount', { finishedCount, studentCount })}`}
          </ThemedText>
        </View>
      </Row>
      <QuestTrail report={report} />
      <ThemedText variant="caption" align="center">
        {studentCount === 0
          ? t('quests.noStudents')
          : t('quests.trailCaption', { count: targetCount })}
      </ThemedText>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  heading: { alignSelf: 'stretch' },
  text: { flex: 1 },
});
