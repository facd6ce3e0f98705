import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCareer } from '../../../dev/fakeApi/records';
import { READING_TIME_MS } from '../../../src/hooks/useReadingTimer';
import type { RootRoutes } from '../../../src/navigation/types';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const WELDER = {
  reference: 'ST0349',
  title: 'Welder',
  sectorId: 'engineering',
  art: 'gear',
  level: 2,
  durationMonths: 18,
  includesDegree: false,
};
const SOLICITOR = {
  ...WELDER,
  reference: 'ST0246',
  title: 'Solicitor',
  level: 7,
  durationMonths: 72,
};
const DETAILS = {
  ...SOLICITOR,
  summary: 'Qualify at work.',
  url: 'https://example.com/st0246',
  source: { name: 'Test source', checkedOn: '2026-12-30' },
  careers: [createCareer()],
  isExplored: false,
};
const APPLICATION = {
  id: 'application-1',
  reference: null,
  title: 'Welder',
  employer: 'Harbour Steel',
  stage: 'applied',
  closingDate: null,
  notes: '',
};

function openScreen(name: keyof RootRoutes, params?: object) {
  const device = createTestDevice();
  device.api.addRoute('GET /apprenticeships', {
    body: { items: [WELDER, SOLICITOR], totalCount: 2 },
  });
  device.api.addRoute('GET /apprenticeships/{reference}', { body: DETAILS });
  device.api.addRoute('GET /apprenticeship-applications', {
    body: {
      items: [APPLICATION],
      totalCount: 1,
      maxNameLength: 100,
      maxNotesLength: 500,
    },
  });
  return renderApp({ device, screen: name, params });
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

describe('the browser', () => {
  test('gives each level and duration', async () => {
    await openScreen('ApprenticeshipBrowser');

    expect(await screen.findByText('Level 2 · 18 months')).toBeOnTheScreen();
    expect(screen.getByText('Level 7 · 6 years')).toBeOnTheScreen();
  });

  test('filters by level', async () => {
    await openScreen('ApprenticeshipBrowser');
    await screen.findByText('Welder');

    await pressControl('Level 7', 'checkbox');

    expect(screen.getByText('Solicitor')).toBeOnTheScreen();
    expect(screen.queryByText('Welder')).toBeNull();
  });

  test('searches the stored titles offline', async () => {
    const { setOnline } = await openScreen('ApprenticeshipBrowser');
    await screen.findByText('Welder');
    act(() => setOnline(false));

    fireEvent.changeText(
      screen.getByLabelText('Search apprenticeships'),
      'weld',
    );

    expect(
      await screen.findByText('1 apprenticeship in England'),
    ).toBeOnTheScreen();
  });
});

describe('a standard', () => {
  const openStandard = () =>
    openScreen('ApprenticeshipDetail', { reference: DETAILS.reference });

  test('at level 7 explains the age limit on funding', async () => {
    await openStandard();

    expect(await screen.findByText(/only funds level 7/)).toBeOnTheScreen();
  });

  test('links to its official page', async () => {
    const { services } = await openStandard();

    await pressControl(/Read the official details/);

    expect(services.calls).toContainEqual({
      name: 'links.openUrl',
      argument: DETAILS.url,
    });
  });

  test('counts as explored once it has been read', async () => {
    const { api } = await openStandard();
    await screen.findByText(DETAILS.summary);

    await act(() => jest.advanceTimersByTimeAsync(READING_TIME_MS));

    await waitFor(() =>
      expect(api.findRequests('POST', '/apprenticeships/ST0246')).toHaveLength(
        1,
      ),
    );
  });
});

describe('the tracker', () => {
  async function openApplication() {
    const app = await openScreen('ApprenticeshipTracker');
    await pressControl(/Harbour Steel/);
    await screen.findByDisplayValue('Harbour Steel');
    return app;
  }

  test('shows a new stage at once while offline', async () => {
    const { setOnline } = await openApplication();
    act(() => setOnline(false));

    await pressControl('Interview', 'radio');
    await pressControl('Save');

    await screen.findByText('My tracker');
    expect(screen.getByText('Interview')).toBeOnTheScreen();
  });

  test('counts the applications at each stage', async () => {
    await openScreen('ApprenticeshipTracker');

    expect(
      await screen.findByLabelText(/Interested: 0, Applied: 1/),
    ).toBeOnTheScreen();
  });

  test('asks for the employer', async () => {
    await openApplication();

    fireEvent.changeText(screen.getByDisplayValue('Harbour Steel'), ' ');
    await pressControl('Save');

    expect(
      await screen.findByText('Say who you would work for.'),
    ).toBeOnTheScreen();
  });

  test('refuses an unfinished closing date', async () => {
    await openApplication();

    fireEvent(
      screen.getByLabelText('It has a closing date'),
      'valueChange',
      true,
    );
    await pressControl('Save');

    expect(await screen.findByText(/Enter a real date/)).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await openApplication();

    fireEvent.changeText(
      screen.getByDisplayValue('Harbour Steel'),
      'Harbour Steel Ltd',
    );
    await pressControl('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('removes an application after confirmation', async () => {
    const { setOnline } = await openApplication();
    act(() => setOnline(false));

    await pressControl('Remove application');
    await pressControl('Remove');

    expect(await screen.findByText('Nothing to track yet')).toBeOnTheScreen();
  });
});
