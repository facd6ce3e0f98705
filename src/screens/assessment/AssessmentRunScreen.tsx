import { useDraftStorage } from '../../hooks/useDraftStorage';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ExerciseKind,
  ExerciseSubmission,
} from '../../api/generated/assessmentsApi';
import { ExerciseBriefing } from '../../components/assessment/ExerciseBriefing';
import type { ExerciseProps } from '../../components/assessment/exercises';
import { GroupExercise } from '../../components/assessment/GroupExercise';
import { InTrayExercise } from '../../components/assessment/InTrayExercise';
import { PresentationExercise } from '../../components/assessment/PresentationExercise';
import { QueryContent } from '../../components/feedback/QueryContent';
import { UnavailableMessage } from '../../components/interviews/UnavailableMessage';
import { Screen } from '../../components/layout/Screen';
import { useScenarios } from '../../hooks/assessment/useAssessmentQueries';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useDraft } from '../../hooks/useDraft';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import {
  getAssessmentDraftKey,
  submitAssessmentWrite,
} from '../../store/writes/interviewsWrites';

const EXERCISES: Record<ExerciseKind, ComponentType<ExerciseProps>> = {
  in_tray: InTrayExercise,
  group: GroupExercise,
  presentation: PresentationExercise,
};

interface RunDraft {
  exerciseIndex: number;
  submissions: ExerciseSubmission[];
}

const EMPTY_RUN: RunDraft = { exerciseIndex: 0, submissions: [] };

export function AssessmentRunScreen({
  navigation,
  route,
}: ScreenProps<'AssessmentRun'>): ReactElement {
  const { t } = useTranslation('interviews');
  const { scenarioIds } = route.params;
  const { ids } = useServices();
  const scenariosQuery = useScenarios();
  const submitAssessment = useWrite(submitAssessmentWrite);
  const draftKey = getAssessmentDraftKey(scenarioIds);
  const [run, setRun, clearRun] = useDraft(draftKey, EMPTY_RUN);
  // A separate draft, so that typing does not re-render the run.
  const replyDraft = useDraftStorage(
    `${draftKey}:reply:${run.exerciseIndex}`,
    run.submissions[run.exerciseIndex]?.reply ?? '',
  );
  const [isBriefing, setIsBriefing] = useState(true);
  useCelebrationPause();

  const { exerciseIndex } = run;
  const scenario = scenariosQuery.data?.items.find(
    ({ id }) => id === scenarioIds[exerciseIndex],
  );
  if (!scenariosQuery.data || !scenario) {
    return (
      <Screen leading="close" backdrop="careers">
        <QueryContent query={scenariosQuery}>
          {() => <UnavailableMessage />}
        </QueryContent>
      </Screen>
    );
  }

  if (isBriefing) {
    const name = t(`exercises.${scenario.exercise}.name`);
    const title =
      scenarioIds.length > 1
        ? t('run.position', {
            name,
            number: exerciseIndex + 1,
            total: scenarioIds.length,
          })
        : name;
    return (
      <ExerciseBriefing
        scenario={scenario}
        title={title}
        onStart={() => setIsBriefing(false)}
      />
    );
  }

  const submissions = scenarioIds.map(
    (scenarioId, index) =>
      run.submissions[index] ?? { scenarioId, choices: [], reply: '' },
  );
  const isLastExercise = exerciseIndex === scenarioIds.length - 1;

  function replaceSubmission(
    changed: ExerciseSubmission,
  ): ExerciseSubmission[] {
    return submissions.map((submission, index) =>
      index === exerciseIndex ? changed : submission,
    );
  }

  function finishExercise() {
    const exercises = replaceSubmission({
      ...submissions[exerciseIndex],
      reply: replyDraft.readDraft(),
    });
    replyDraft.clearDraft();
    if (isLastExercise) {
      const id = ids.createUuid();
      submitAssessment({ body: { id, exercises } });
      clearRun();
      navigation.replace('AssessmentReport', { attemptId: id });
    } else {
      setRun({ submissions: exercises, exerciseIndex: exerciseIndex + 1 });
      setIsBriefing(true);
    }
  }

  const Exercise = EXERCISES[scenario.exercise];
  return (
    <Exercise
      scenario={scenario}
      submission={submissions[exerciseIndex]}
      replyDraft={replyDraft}
      maxReplyLength={scenariosQuery.data.maxAnswerLength}
      finishLabel={t(isLastExercise ? 'run.submit' : 'run.next')}
      onChange={changed =>
        setRun({ exerciseIndex, submissions: replaceSubmission(changed) })
      }
      onFinish={finishExercise}
    />
  );
}
