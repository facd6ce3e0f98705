import {
  type LetterRequest,
  lifeDesignApi,
} from '../../api/generated/lifeDesignApi';
import { patchQuery } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export const LETTER_DRAFT_KEY = 'lifeDesign';

export interface LetterDraft extends LetterRequest {
  questionIndex: number;
}

export const createLetterWrite = defineWrite(
  lifeDesignApi.endpoints.createLetter,
  {
    getPatches: ({ letterId }, response) => [
      patchQuery(lifeDesignApi.endpoints.listLetters, undefined, letters => {
        if (response && !letters.items.some(({ id }) => id === letterId)) {
          letters.items.unshift(response.letter);
        }
      }),
    ],
    getDraft: ({ body }) => ({
      key: LETTER_DRAFT_KEY,
      value: { questionIndex: 0, answers: body.answers },
    }),
  },
);

export const deleteLetterWrite = defineWrite(
  lifeDesignApi.endpoints.deleteLetter,
  {
    getPatches: ({ letterId }) => [
      patchQuery(lifeDesignApi.endpoints.listLetters, undefined, letters => {
        letters.items = letters.items.filter(({ id }) => id !== letterId);
      }),
    ],
  },
);

export const lifeDesignWrites: WriteDefinition[] = [
  createLetterWrite,
  deleteLetterWrite,
];
