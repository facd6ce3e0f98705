import '../../../src/i18n';
import { formatDuration } from '../../../src/utils/apprenticeships/formatDuration';

test.each([
  [12, '1 year'],
  [18, '18 months'],
  [54, '4 years 6 months'],
])('%i months reads as "%s"', (monthCount, expected) => {
  expect(formatDuration(monthCount)).toBe(expected);
});
