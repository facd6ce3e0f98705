import { getQuestStatus } from '../../../src/utils/teacher/questStatus';

test.each([
  [0, 'notStarted'],
  [2, 'inProgress'],
  [3, 'finished'],
])('%i steps out of 3 is %s', (progress, expected) => {
  expect(getQuestStatus(progress, 3)).toBe(expected);
});
