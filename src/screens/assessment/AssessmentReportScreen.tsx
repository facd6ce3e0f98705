import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssessmentReport } from '../../api/generated/assessmentsApi';
import { SkillReport } from '../../components/assessment/SkillReport';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/RowCard';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { QueryContent } from '../../components/feedback/QueryContent';
import { AnswerComparison } from '../../components/interviews/AnswerComparison';
import { AwaitingFeedback } from '../../components/interviews/AwaitingFeedback';
import { FindingCard } from '../../components/interviews/FindingCard';
import { SupportOffer } from '../../components/interviews/SupportOffer';
import { UnavailableMessage } from '../../components/interviews/UnavailableMessage';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useAssessmentHistory } from '../../hooks/assessment/useAssessmentQueries';
import { useQueuedWrites } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { submitAssessmentWrite } from '../../store/writes/interviewsWrites';

function ExerciseFindings({
  exercises,
}: Pick<AssessmentReport, 'exercises'>): ReactElement {
  const { t } = useTranslation('interviews');
  const [kind, setKind] = useState(exercises[0].exercise);
  const shown =
    exercises.find(({ exercise }) => exercise === kind) ?? exercises[0];

  return (
    <>
      {exercises.length > 1 && (
        <SegmentedTabs
          tabs={exercises.map(({ exercise }) => ({
            value: exercise,
            label: t(`exercises.${exercise}.name`),
          }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <Section
        title={shown.title}
        note={t('report.score', { score: shown.score })}
      >
        {shown.findings.map(finding => (
          <FindingCard key={finding.label} finding={finding} />
        ))}
      </Section>
      {shown.reply !== '' && (
        <AnswerComparison text={shown.reply} modelAnswer={shown.modelAnswer} />
      )}
    </>
  );
}

export function AssessmentReportScreen({
  navigation,
  route,
}: ScreenProps<'AssessmentReport'>): ReactElement {
  const { t } = useTranslation(['interviews', 'common']);
  const { attemptId } = route.params;
  const historyQuery = useAssessmentHistory();
  const isQueued = useQueuedWrites(submitAssessmentWrite).some(
    ({ body }) => body.id === attemptId,
  );
  const report = historyQuery.data?.items.find(
    ({ id }) => id === attemptId,
  )?.report;

  function renderContent() {
    if (!report) {
      return isQueued ? (
        <AwaitingFeedback />
      ) : (
        <QueryContent query={historyQuery}>
          {() => <UnavailableMessage />}
        </QueryContent>
      );
    }
    return (
      <>
        {report.isSupportOffered && <SupportOffer />}
        <SkillReport report={report} />
        {report.isFullRun && (
          <RowCard
            art="blue_book"
            title={t('report.passportTitle')}
            subtitle={t('report.passportMessage')}
            onPress={() => navigation.navigate('CareerPassport')}
          />
        )}
        <ExerciseFindings exercises={report.exercises} />
      </>
    );
  }

  return (
    <Screen
      title={t('report.title')}
      backdrop="careers"
      footer={
        (report || isQueued) && (
          <Button
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
