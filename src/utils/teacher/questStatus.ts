export const QUEST_STATUSES = ['notStarted', 'inProgress', 'finished'] as const;

export type QuestStatus = (typeof QUEST_STATUSES)[number];

export function getQuestStatus(
  progress: number,
  targetCount: number,
): QuestStatus {
  if (progress === 0) {
    return 'notStarted';
  }
  return progress < targetCount ? 'inProgress' : 'finished';
}
