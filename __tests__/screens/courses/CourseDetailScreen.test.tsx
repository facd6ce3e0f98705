import { act, fireEvent, screen } from '@testing-library/react-native';
import { createApplication, createCourse } from '../../support/courseRecords';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const EMPTY_PAGE = { body: { items: [], totalCount: 0 } };

beforeEach(() => jest.setSystemTime(new Date('2027-01-13T10:00Z')));

async function openCourse(overrides = {}, choiceCount = 0) {
  const device = createTestDevice();
  device.api.addRoute('GET /courses/{id}', { body: createCourse(overrides) });
  device.api.addRoute('GET /courses/{id}/open-days', EMPTY_PAGE);
  device.api.addRoute('GET /bookings', EMPTY_PAGE);
  device.api.addRoute('GET /choices', { body: createApplication(choiceCount) });
  await renderApp({
    device,
    screen: 'CourseDetail',
    params: { courseId: 'course-1' },
  });
  await screen.findByText('Getting in');
  await act(() => jest.advanceTimersByTimeAsync(100));
  return device;
}

function bookDate(day: string, month: string, year: string) {
  fireEvent.press(screen.getByText('Add a date'));
  fireEvent.changeText(screen.getByLabelText('Day'), day);
  fireEvent.changeText(screen.getByLabelText('Month'), month);
  fireEvent.changeText(screen.getByLabelText('Year'), year);
  fireEvent.press(screen.getByText('Book this date'));
}

test('an estimated tariff says that it is not an offer', async () => {
  await openCourse();

  expect(screen.getByText(/It isn't an offer/)).toBeOnTheScreen();
});

test('a published requirement shows its source and year', async () => {
  await openCourse({
    isTariffEstimated: false,
    requirement: {
      points: 112,
      grades: 'BBC',
      requiredSubjects: null,
      entryYear: 2027,
      source: 'Prospectus',
    },
  });

  expect(
    screen.getByText(/For 2027 entry\. Source: Prospectus/),
  ).toBeOnTheScreen();
});

test('a course without a tariff says so and shows no points', async () => {
  await openCourse({ tariff: null, fit: 'no_tariff_data' });

  expect(screen.getByText('No tariff data')).toBeOnTheScreen();
  expect(screen.queryByText(/\d+ points/)).toBeNull();
});

test('a sixth choice is refused without a connection', async () => {
  const device = await openCourse({}, 5);
  act(() => device.setOnline(false));

  fireEvent.press(screen.getByText('Add to my choices'));

  expect(screen.getByText('All five choices used')).toBeOnTheScreen();
});

test('a withdrawn course cannot be added to the choices', async () => {
  await openCourse({ isWithdrawn: true });

  expect(
    screen.getByRole('button', { name: 'No longer offered' }),
  ).toBeDisabled();
});

test('a past open day is refused beside its field', async () => {
  await openCourse();

  bookDate('12', '1', '2027');

  expect(screen.getByText('That date has already gone.')).toBeOnTheScreen();
});

test('an open day booked offline shows at once', async () => {
  const device = await openCourse();
  act(() => device.setOnline(false));

  bookDate('19', '6', '2027');

  await screen.findByText('Open day saved');
  expect(screen.getByText('19 June 2027')).toBeOnTheScreen();
});
