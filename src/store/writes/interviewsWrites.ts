import { assessmentsApi } from '../../api/generated/assessmentsApi';
import { interviewsApi } from '../../api/generated/interviewsApi';
import { patchQuery } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export const INTERVIEW_HISTORY_PAGE = { limit: 50 };
export const ASSESSMENT_HISTORY_PAGE = { limit: 20 };

export function getAnswerDraftKey(formatId: string, promptId: string): string {
  return `interview:${formatId}:${promptId}`;
}

export function getAssessmentDraftKey(scenarioIds: string[]): string {
  return `assessment:${scenarioIds.join(':')}`;
}

function prependAttempt<Attempt extends { id: string }>(
  history: { items: Attempt[] },
  attempt: Attempt | undefined,
): void {
  if (attempt && !history.items.some(item => item.id === attempt.id)) {
    history.items.unshift(attempt);
  }
}

export const submitAnswerWrite = defineWrite(
  interviewsApi.endpoints.submitInterviewAnswer,
  {
    getPatches: (_, result) => [
      patchQuery(
        interviewsApi.endpoints.listInterviewAttempts,
        INTERVIEW_HISTORY_PAGE,
        history => prependAttempt(history, result?.attempt),
      ),
    ],
    getDraft: ({ body }) => ({
      key: getAnswerDraftKey(body.formatId, body.promptId),
      value: body.text,
    }),
  },
);

export const submitAssessmentWrite = defineWrite(
  assessmentsApi.endpoints.submitAssessment,
  {
    getPatches: (_, result) => [
      patchQuery(
        assessmentsApi.endpoints.listAssessmentAttempts,
        ASSESSMENT_HISTORY_PAGE,
        history => prependAttempt(history, result?.attempt),
      ),
    ],
    getDraft: ({ body }) => ({
      key: getAssessmentDraftKey(
        body.exercises.map(exercise => exercise.scenarioId),
      ),
      value: { exerciseIndex: 0, submissions: body.exercises },
    }),
  },
);

export const interviewsWrites: WriteDefinition[] = [
  submitAnswerWrite,
  submitAssessmentWrite,
];
