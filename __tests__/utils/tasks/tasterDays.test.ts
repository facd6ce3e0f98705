import { getTasterDays } from '../../../src/utils/tasks/tasterDays';
import {
  createActivityState,
  createTasterDays,
} from '../../support/activityRecords';

const DAYS = createTasterDays(3);
const MIDNIGHT = '2027-01-14T00:00:00Z';

function getStatuses(now: number, nextOpensAt: string | null): string[] {
  const state = createActivityState(DAYS[0].id, {
    completedAt: '2027-01-13T16:00:00Z',
    nextOpensAt,
  });
  return getTasterDays(DAYS, { [DAYS[0].id]: state }, now).map(
    day => day.status,
  );
}

test('only the first day is open at the start', () => {
  expect(getTasterDays(DAYS, {}, 0).map(day => day.status)).toEqual([
    'open',
    'locked',
    'locked',
  ]);
});

test('the next day waits until the time that the server set', () => {
  expect(getStatuses(Date.parse(MIDNIGHT) - 1, MIDNIGHT)).toEqual([
    'completed',
    'waiting',
    'locked',
  ]);
});

test('the next day opens at the time that the server set', () => {
  expect(getStatuses(Date.parse(MIDNIGHT), MIDNIGHT)).toEqual([
    'completed',
    'open',
    'locked',
  ]);
});

test('the next day does not open before the server has the completion', () => {
  expect(getStatuses(Infinity, null)).toEqual([
    'completed',
    'unsynced',
    'locked',
  ]);
});
