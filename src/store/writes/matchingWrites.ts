import { matchingApi } from '../../api/generated/matchingApi';
import { patchQuery } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export const QUIZ_DRAFT_KEY = 'interestQuiz';

export const saveInterestAnswersWrite = defineWrite(
  matchingApi.endpoints.saveInterestAnswers,
  {
    getPatches: (_, response) =>
      response
        ? [
            patchQuery(
              matchingApi.endpoints.getCareerMatches,
              undefined,
              () => ({ result: response.result }),
            ),
          ]
        : [],
    getDraft: ({ body }) => ({ key: QUIZ_DRAFT_KEY, value: body.answers }),
  },
);

export const matchingWrites: WriteDefinition[] = [saveInterestAnswersWrite];
