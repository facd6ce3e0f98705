import { questsApi } from '../../api/generated/questsApi';
import { patchQuery } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export const claimQuestWrite = defineWrite(questsApi.endpoints.claimQuest, {
  getPatches: ({ questId }) => [
    patchQuery(questsApi.endpoints.getQuestBoard, undefined, board => {
      const quest = board.quests.find(({ id }) => id === questId);
      if (quest) {
        quest.state = 'claimed';
      }
    }),
  ],
});

export const questsWrites: WriteDefinition[] = [claimQuestWrite];
