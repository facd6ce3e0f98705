import {
  activityProgressApi,
  type ActivityState,
} from '../../api/generated/activityProgressApi';
import { employersApi } from '../../api/generated/employersApi';
import { placementsApi } from '../../api/generated/placementsApi';
import { patchQuery, type QueryPatch } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export function getPlacementDraftKey(placementId = 'new'): string {
  return `placement:${placementId}`;
}

export function getQuestionDraftKey(employerId: string): string {
  return `booth-question:${employerId}`;
}

function patchActivityState(
  activityId: string,
  update: (state: ActivityState) => void,
): QueryPatch {
  return patchQuery(
    activityProgressApi.endpoints.listActivityStates,
    undefined,
    ({ items }) => {
      if (!items.some(state => state.activityId === activityId)) {
        items.unshift({
          activityId,
          answers: [],
          bestScore: null,
          completedAt: null,
          nextOpensAt: null,
        });
      }
      items.filter(state => state.activityId === activityId).forEach(update);
    },
  );
}

export const saveAnswersWrite = defineWrite(
  activityProgressApi.endpoints.saveActivityAnswers,
  {
    getPatches: ({ activityId, body }) => [
      patchActivityState(activityId, state => {
        state.answers = body.answers;
      }),
    ],
    invalidatedTags: ['world'],
  },
);

export const completeActivityWrite = defineWrite(
  activityProgressApi.endpoints.completeActivity,
  {
    getPatches: ({ activityId }, result) => [
      patchActivityState(activityId, state => {
        const completedAt = state.completedAt ?? new Date().toISOString();
        Object.assign(state, result?.state ?? { answers: [], completedAt });
      }),
    ],
  },
);

export const visitBoothWrite = defineWrite(employersApi.endpoints.visitBooth, {
  getPatches: ({ employerId }) => [
    patchQuery(employersApi.endpoints.listBooths, undefined, ({ items }) => {
      const booth = items.find(item => item.id === employerId);
      if (booth) {
        booth.isVisited = true;
      }
    }),
  ],
});

export const askQuestionWrite = defineWrite(
  employersApi.endpoints.askBoothQuestion,
  {
    getPatches: ({ employerId, body }) => [
      patchQuery(
        employersApi.endpoints.listBoothQuestions,
        { employerId },
        list => {
          if (!list.items.some(question => question.id === body.id)) {
            list.items.unshift({
              ...body,
              state: 'pending',
              isOwn: true,
              offersHelp: false,
              answer: null,
            });
            list.remainingCount -= 1;
          }
        },
      ),
    ],
    getDraft: ({ employerId, body }) => ({
      key: getQuestionDraftKey(employerId),
      value: body.text,
    }),
  },
);

export const savePlacementWrite = defineWrite(
  placementsApi.endpoints.savePlacement,
  {
    getPatches: ({ placementId, body }) => [
      patchQuery(placementsApi.endpoints.listPlacements, undefined, list => {
        list.items = [
          { id: placementId, ...body },
          ...list.items.filter(item => item.id !== placementId),
        ];
        list.items.sort((left, right) =>
          right.startedOn.localeCompare(left.startedOn),
        );
      }),
    ],
    getDraft: ({ body }) => ({
      key: getPlacementDraftKey(),
      value: { ...body, dayCount: String(body.dayCount) },
    }),
  },
);

export const deletePlacementWrite = defineWrite(
  placementsApi.endpoints.deletePlacement,
  {
    getPatches: ({ placementId }) => [
      patchQuery(placementsApi.endpoints.listPlacements, undefined, list => {
        list.items = list.items.filter(item => item.id !== placementId);
      }),
    ],
  },
);

export const tasksWrites: WriteDefinition[] = [
  saveAnswersWrite,
  completeActivityWrite,
  visitBoothWrite,
  askQuestionWrite,
  savePlacementWrite,
  deletePlacementWrite,
];
