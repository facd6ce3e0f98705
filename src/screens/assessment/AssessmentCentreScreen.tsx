import { type ListEntry, MixedList } from '../../components/layout/MixedList';
import { Skeleton } from '../../components/feedback/Skeleton';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssessmentScenario } from '../../api/generated/assessmentsApi';
import {
  EXERCISE_KINDS,
  EXERCISE_ROOMS,
} from '../../components/assessment/exercises';
import {
  EXERCISE_ART,
  FullRunCard,
} from '../../components/assessment/FullRunCard';
import { ScoreRing } from '../../components/charts/ScoreRing';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/RowCard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import {
  useAssessmentHistory,
  useScenarios,
} from '../../hooks/assessment/useAssessmentQueries';
import { useQueuedWrites } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { submitAssessmentWrite } from '../../store/writes/interviewsWrites';
import { roomPalettes } from '../../theme/interviewPalette';
import { formatShortDate } from '../../utils/format';

/** Each full run takes the next scenario of every exercise, so that two runs in a row differ. */
function pickFullRunIds(
  scenarios: AssessmentScenario[],
  fullRunCount: number,
): string[] {
  return EXERCISE_KINDS.map(kind => {
    const candidates = scenarios.filter(({ exercise }) => exercise === kind);
    return candidates[fullRunCount % candidates.length].id;
  });
}

export function AssessmentCentreScreen({
  navigation,
}: ScreenProps<'AssessmentCentre'>): ReactElement {
  const { t } = useTranslation('interviews');
  const scenariosQuery = useScenarios();
  const attempts = useAssessmentHistory().data?.items ?? [];
  const queuedWrites = useQueuedWrites(submitAssessmentWrite);
  const scenarios = scenariosQuery.data?.items;
  const fullRunCount = attempts.filter(({ report }) => report.isFullRun).length;
  const startRun = (scenarioIds: string[]) =>
    navigation.navigate('AssessmentRun', { scenarioIds });
  const openReport = (attemptId: string) =>
    navigation.navigate('AssessmentReport', { attemptId });

  function createScenarioEntry(scenario: AssessmentScenario): ListEntry {
    return {
      key: scenario.id,
      layout: 'card',
      element: (
        <RowCard
          art={scenario.art}
          accentColor={roomPalettes[EXERCISE_ROOMS[scenario.exercise]].accent}
          title={scenario.title}
          subtitle={t(`exercises.${scenario.exercise}.summary`)}
          onPress={() => startRun([scenario.id])}
        />
      ),
    };
  }

  function listReportEntries(): ListEntry[] {
    const queuedEntries = queuedWrites.map(({ body }): ListEntry => ({
      key: `queued:${body.id}`,
      layout: 'card',
      element: (
        <RowCard
          art="hourglass_not_done"
          title={t('report.title')}
          subtitle={t('awaiting.row')}
          onPress={() => openReport(body.id)}
        />
      ),
    }));
    const attemptEntries = attempts.map(
      ({ id, report, completedAt }): ListEntry => ({
        key: id,
        layout: 'card',
        element: (
          <RowCard
            art={
              report.isFullRun
                ? 'sports_medal'
                : EXERCISE_ART[report.exercises[0].exercise]
            }
            title={
              report.isFullRun ? t('centre.fullRun') : report.exercises[0].title
            }
            subtitle={formatShortDate(completedAt)}
            trailing={<ScoreRing score={report.score} />}
            onPress={() => openReport(id)}
          />
        ),
      }),
    );
    const entries = [...queuedEntries, ...attemptEntries];
    const heading = <Section title={t('centre.reports')} />;
    return entries.length > 0
      ? [{ key: 'reports', layout: 'block', element: heading }, ...entries]
      : [];
  }

  return (
    <Screen
      title={t('centre.title')}
      backdrop="careers"
      isScrollable={false}
      footer={
        scenarios && (
          <Button
            label={t('centre.startFullRun')}
            onPress={() => startRun(pickFullRunIds(scenarios, fullRunCount))}
          />
        )
      }
    >
      <QueryContent
        query={scenariosQuery}
        skeleton={<Skeleton blockHeights={[230, 80, 80, 80]} />}
      >
        {({ items }) => (
          <MixedList
            entries={[
              { key: 'fullRun', layout: 'block', element: <FullRunCard /> },
              {
                key: 'practise',
                layout: 'block',
                element: <Section title={t('centre.practise')} />,
              },
              ...items.map(createScenarioEntry),
              ...listReportEntries(),
            ]}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
