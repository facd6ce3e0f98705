import type { LetterRequest } from '../../api/generated/lifeDesignApi';
import { useDraft } from '../../hooks/useDraft';
import { LETTER_DRAFT_KEY } from '../../store/writes/lifeDesignWrites';

interface LetterDraft extends LetterRequest {
  questionIndex: number;
}

const EMPTY_DRAFT: LetterDraft = { questionIndex: 0, answers: {} };

export function useLetterDraft(): ReturnType<typeof useDraft<LetterDraft>> {
  return useDraft(LETTER_DRAFT_KEY, EMPTY_DRAFT);
}
