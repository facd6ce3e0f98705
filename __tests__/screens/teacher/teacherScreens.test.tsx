import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApi/FakeApi';
import { createProfile } from '../../../dev/fakeApi/records';
import type {
  ClassDetail,
  StudentProgress,
  WaitingStudent,
} from '../../../src/api/generated/classesApi';
import type { RootRoutes } from '../../../src/navigation/types';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

function createStudent(name: string, activityCount: number): StudentProgress {
  return {
    id: name,
    name,
    signInName: name.toLowerCase(),
    avatar: null,
    level: 1,
    xp: 0,
    weekXp: 0,
    activityCount,
    lastActiveOn: activityCount > 0 ? '2027-01-10' : null,
  };
}

function createWaitingStudent(name: string): WaitingStudent {
  return {
    id: name,
    name,
    signInName: name,
    avatar: null,
    joinedOn: '2027-01-10',
    isConfirmed: false,
    isPaused: false,
    confirmBy: null,
  };
}

function renderTeacherScreen(
  screenName: keyof RootRoutes,
  overrides: Partial<ClassDetail> = {},
) {
  const detail: ClassDetail = {
    id: 'class-a',
    name: '9 Oak',
    code: 'H7QM4T',
    students: [createStudent('Ben', 0), createStudent('Zoë', 3)],
    unconfirmedStudents: [],
    interests: [],
    unusedCardCount: 0,
    ...overrides,
  };
  const device = createTestDevice();
  device.records.profile = createProfile({ role: 'teacher' });
  device.api.addRoute('GET /classes/{id}', { body: detail });
  return renderApp({
    device,
    screen: screenName,
    params: { classId: detail.id },
  });
}

test('the table can show only the students who have not started', async () => {
  await renderTeacherScreen('SchoolClass');

  fireEvent.press(await screen.findByLabelText('Not started (1)'));

  expect(screen.getByText('Ben')).toBeOnTheScreen();
  expect(screen.queryByText('Zoë')).toBeNull();
});

test('pressing a heading sorts the table', async () => {
  await renderTeacherScreen('SchoolClass');

  fireEvent.press(await screen.findByLabelText('Sort by Activities'));

  expect(screen.getAllByText(/^(Ben|Zoë)$/)[0]).toHaveTextContent('Zoë');
});

test('a large class renders only the rows near the screen', async () => {
  const students = Array.from({ length: 200 }, (_, index) =>
    createStudent(`Student ${index}`, 1),
  );

  await renderTeacherScreen('SchoolClass', { students });

  const rows = await screen.findAllByText(/^Student \d+$/);
  expect(rows.length).toBeLessThan(50);
});

test('confirming everybody assigns each waiting student to the class', async () => {
  const { api } = await renderTeacherScreen('SchoolClass', {
    unconfirmedStudents: ['ivy', 'sam'].map(createWaitingStudent),
  });
  api.addRoute('PUT /students/{id}/class', { body: null });
  fireEvent.press(await screen.findByLabelText('Confirm all (2)'));

  fireEvent.press(screen.getByLabelText('Yes, confirm them'));

  await screen.findByText('2 students are confirmed');
  expect(api.findRequests('PUT', '/students/ivy/class')).toHaveLength(1);
  expect(api.findRequests('PUT', '/students/sam/class')).toHaveLength(1);
});

test('a failed request keeps its dialog open with the reason', async () => {
  const { api } = await renderTeacherScreen('ClassCode');
  api.addRoute(
    'POST /classes/{id}/code',
    createErrorResponse(404, 'class_not_found', 'No such class.'),
  );
  fireEvent.press(await screen.findByLabelText('Replace code'));

  fireEvent.press(await screen.findByLabelText('Get a new code'));

  expect(await screen.findByText('No such class.')).toBeOnTheScreen();
});

test('a list with nobody new cannot be imported', async () => {
  const { api } = await renderTeacherScreen('RosterImport');
  const row = {
    firstName: 'Ben',
    lastName: 'Ng',
    birthDate: '2013-11-21',
    status: 'in_class',
    username: null,
  };
  api.addRoute('POST /classes/{id}/roster-preview', { body: { rows: [row] } });
  fireEvent.changeText(await screen.findByLabelText('Class list'), 'A list');

  fireEvent.press(screen.getByLabelText('Check the list'));

  expect(await screen.findByText('Already here')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Add/)).toBeNull();
});

test('an import that takes half a minute still shows its sign-in cards', async () => {
  const { api } = await renderTeacherScreen('RosterImport');
  const row = {
    firstName: 'Ben',
    lastName: 'Ng',
    birthDate: '2013-11-21',
    status: 'new',
    username: 'ben.n',
  };
  const card = {
    name: 'Ben Ng',
    username: 'ben.n',
    password: 'calm-otter-123',
  };
  const body = { schoolName: 'Oak', schoolCode: 'AB3K9X', cards: [card] };
  api.addRoute('POST /classes/{id}/roster-preview', { body: { rows: [row] } });
  api.addRoute(
    'POST /classes/{id}/roster',
    () => new Promise(resolve => setTimeout(() => resolve({ body }), 30_000)),
  );
  fireEvent.changeText(await screen.findByLabelText('Class list'), 'A list');
  fireEvent.press(screen.getByLabelText('Check the list'));

  fireEvent.press(await screen.findByLabelText('Add 1 student'));
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(await screen.findByText('calm-otter-123')).toBeOnTheScreen();
});
