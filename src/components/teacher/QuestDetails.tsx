import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClassQuestReport } from '../../api/generated/classQuestsApi';
import { spacing } from '../../theme/tokens';
import { RowCard } from '../common/RowCard';
import { Notice } from '../feedback/Notice';
import { RewardAmounts } from '../quests/RewardAmounts';
import { LessonPlan } from './LessonPlan';

export function QuestDetails({
  report,
}: {
  report: ClassQuestReport;
}): ReactElement {
  const { t } = useTranslation('teacher');
  return (
    <View style={styles.details}>
      <RowCard
        art="bullseye"
        title={t('quests.goals')}
        subtitle={report.goalDescriptions.join('\n')}
      >
        <RewardAmounts xp={report.xp} coins={report.coins} />
      </RowCard>
      {report.note !== '' && (
        <Notice title={t('quests.note')} message={report.note} />
      )}
      {report.lessonSteps.length > 0 && (
        <LessonPlan steps={report.lessonSteps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
});
