import type { InterestQuizRequest } from '../../api/generated/matchingApi';
import { QUIZ_DRAFT_KEY } from '../../store/writes/matchingWrites';
import { useDraft } from '../useDraft';

type QuizAnswers = InterestQuizRequest['answers'];

const NO_ANSWERS: QuizAnswers = {};

/** The answers of the unfinished quiz, by card id. */
export function useQuizDraft(): ReturnType<typeof useDraft<QuizAnswers>> {
  return useDraft(QUIZ_DRAFT_KEY, NO_ANSWERS);
}
