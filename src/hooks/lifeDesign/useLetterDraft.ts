import type { LetterRequest } from '../../api/generated/lifeDesignApi';
import { LETTER_DRAFT_KEY } from '../../store/writes/lifeDesignWrites';
import { useDraft } from '../useDraft';

interface LetterDraft extends LetterRequest {
  questionIndex: number;
}

const EMPTY_DRAFT: LetterDraft = { questionIndex: 0, answers: {} };

export function useLetterDraft(): ReturnType<typeof useDraft<LetterDraft>> {
  return useDraft(LETTER_DRAFT_KEY, EMPTY_DRAFT);
}
