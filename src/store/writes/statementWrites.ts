import {
  statementApi,
  type StatementStudio,
} from '../../api/generated/statementApi';
import { patchQuery, type QueryPatch } from '../writeQueue/queryPatch';
import {
  defineDocument,
  defineWrite,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

const { endpoints } = statementApi;

function patchStudio(recipe: (studio: StatementStudio) => void): QueryPatch[] {
  return [patchQuery(endpoints.getStatementStudio, undefined, recipe)];
}

function addOnce(itemIds: string[], itemId: string): void {
  if (!itemIds.includes(itemId)) {
    itemIds.push(itemId);
  }
}

export const statementDocument = defineDocument(
  endpoints.getStatement,
  endpoints.saveStatement,
);

export const tickRubricItemWrite = defineWrite(endpoints.tickRubricItem, {
  getPatches: ({ itemId }) =>
    patchStudio(studio => addOnce(studio.tickedItemIds, itemId)),
});

export const untickRubricItemWrite = defineWrite(endpoints.untickRubricItem, {
  getPatches: ({ itemId }) =>
    patchStudio(studio => {
      studio.tickedItemIds = studio.tickedItemIds.filter(id => id !== itemId);
    }),
});

export const completeChallengeItemWrite = defineWrite(
  endpoints.completeChallengeItem,
  {
    getPatches: ({ itemId }) =>
      patchStudio(studio => {
        addOnce(studio.tickedItemIds, itemId);
        addOnce(studio.challenge.doneItemIds, itemId);
      }),
  },
);

export const statementWrites: WriteDefinition[] = [
  statementDocument.write,
  tickRubricItemWrite,
  untickRubricItemWrite,
  completeChallengeItemWrite,
];
