import type { GoalProgress, Quest } from '../../api/generated/questsApi';
import type { DistrictId } from '../../config/districts';

export function isGoalReached(goal: GoalProgress): boolean {
  return goal.progress >= goal.count;
}

export function isQuestFinished({ state }: Quest): boolean {
  return state === 'claimable' || state === 'claimed';
}

/** Returns the quests that the World Map counts for `districtId`. */
export function selectDistrictQuests(
  quests: Quest[],
  districtId: DistrictId,
): Quest[] {
  return quests.filter(
    ({ state, goals }) =>
      (state === 'active' || state === 'claimable') &&
      goals.some(goal => goal.district === districtId),
  );
}

/** Counts the quests that still need something done in `building`. */
export function countBuildingQuests(quests: Quest[], building: string): number {
  return quests.filter(({ goals }) =>
    goals.some(goal => goal.building === building && !isGoalReached(goal)),
  ).length;
}
