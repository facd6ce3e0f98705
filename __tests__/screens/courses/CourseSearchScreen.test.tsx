import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApi/FakeApi';
import type { CourseSummary } from '../../../src/api/generated/coursesApi';
import { createCourse } from '../../support/courseRecords';
import {
  createTestDevice,
  type TestDevice,
} from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

function createSearchDevice(
  items: CourseSummary[],
  studentPoints: number | null = null,
) {
  const device = createTestDevice();
  device.api.addRoute('GET /courses', {
    body: { items, totalCount: items.length, studentPoints },
  });
  return device;
}

function openSearch(device: TestDevice, filters = {}) {
  return renderApp({
    device,
    screen: 'CourseSearch',
    params: { query: 'geology', ...filters },
  });
}

test('a result marks its tariff as an estimate', async () => {
  await openSearch(createSearchDevice([createCourse()]));

  expect(await screen.findByText('112 points (est.)')).toBeOnTheScreen();
});

test('results do not claim a best-fit order without grades', async () => {
  await openSearch(createSearchDevice([createCourse()]), { sort: 'best_fit' });

  expect(
    await screen.findByText('1 course, closest match first'),
  ).toBeOnTheScreen();
});

test('an empty result offers to clear the filters', async () => {
  await openSearch(createSearchDevice([]), { regionCode: 'wales' });

  fireEvent.press(await screen.findByText('Clear filters'));

  expect(screen.queryByText('Wales')).toBeNull();
});

test('a failed search can be retried', async () => {
  const device = createSearchDevice([createCourse()]);
  device.api.addRoute(
    'GET /courses',
    createErrorResponse(500, 'internal_error'),
    1,
  );
  await openSearch(device);

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('Geology BSc')).toBeOnTheScreen();
});
