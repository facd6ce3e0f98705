import type { DraftStorage } from '../../hooks/useDraftStorage';
import type {
  AssessmentScenario,
  ExerciseKind,
  ExerciseSubmission,
  ScenarioStep,
  StepChoice,
} from '../../api/generated/assessmentsApi';
import type { InterviewFormatId } from '../../api/generated/interviewsApi';

/** What the run screen passes to each exercise. */
export interface ExerciseProps {
  scenario: AssessmentScenario;
  submission: ExerciseSubmission;
  replyDraft: DraftStorage<string>;
  maxReplyLength: number;
  finishLabel: string;
  onChange: (submission: ExerciseSubmission) => void;
  onFinish: () => void;
}

export const EXERCISE_KINDS: ExerciseKind[] = [
  'in_tray',
  'group',
  'presentation',
];

/** Each exercise borrows the colours of one interview room. */
export const EXERCISE_ROOMS: Record<ExerciseKind, InterviewFormatId> = {
  in_tray: 'competency',
  group: 'group',
  presentation: 'strengths',
};

export function findChoice(
  submission: ExerciseSubmission,
  stepId: string,
): StepChoice | undefined {
  return submission.choices.find(choice => choice.stepId === stepId);
}

export function findChosenOption(
  submission: ExerciseSubmission,
  step: ScenarioStep,
): ScenarioStep['options'][number] | undefined {
  return step.options.find(
    ({ id }) => id === findChoice(submission, step.id)?.optionId,
  );
}

export function setChoice(
  submission: ExerciseSubmission,
  choice: StepChoice,
): ExerciseSubmission {
  return {
    ...submission,
    choices: [
      ...submission.choices.filter(({ stepId }) => stepId !== choice.stepId),
      choice,
    ],
  };
}
