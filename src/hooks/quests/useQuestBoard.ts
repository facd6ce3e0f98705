import { type QuestBoard, questsApi } from '../../api/generated/questsApi';
import type { QueryState } from '../queryState';
import { useCachedQuery } from '../useCachedQuery';

export function useQuestBoard(): QueryState<QuestBoard> {
  return useCachedQuery(questsApi.endpoints.getQuestBoard, undefined);
}
