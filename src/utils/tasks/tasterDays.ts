import type { ActivitySummary } from '../../api/generated/activitiesApi';
import type { ActivityStates } from '../../hooks/tasks/useActivityStates';

/** `waiting` opens at midnight. `unsynced` follows a day whose completion the server has not received. */
export type DayStatus =
  'completed' | 'open' | 'waiting' | 'unsynced' | 'locked';

export interface TasterDay {
  activity: ActivitySummary;
  number: number;
  status: DayStatus;
  /** In epoch milliseconds, once the server has set it. */
  opensAt?: number;
}

export function getTasterDays(
  days: ActivitySummary[],
  states: ActivityStates,
  now: number,
): TasterDay[] {
  return days.map((activity, index): TasterDay => {
    const day = { activity, number: index + 1 };
    if (states[activity.id]?.completedAt) {
      return { ...day, status: 'completed' };
    }
    if (index === 0) {
      return { ...day, status: 'open' };
    }
    const previousState = states[days[index - 1].id];
    if (!previousState?.nextOpensAt) {
      return {
        ...day,
        status: previousState?.completedAt ? 'unsynced' : 'locked',
      };
    }
    const opensAt = Date.parse(previousState.nextOpensAt);
    return { ...day, opensAt, status: now >= opensAt ? 'open' : 'waiting' };
  });
}

export function findCurrentDay(days: TasterDay[]): TasterDay | undefined {
  return days.find(day => day.status !== 'completed');
}
