import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  countScreenRenders,
  recordFieldRenders,
} from '../../support/countRenders';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const LIMITS = {
  maxPlacementCount: 30,
  maxNameLength: 80,
  maxReflectionLength: 600,
  maxDayCount: 365,
};
const PLACEMENT = {
  organisation: 'Mill Lane Vets',
  role: 'Shadowing',
  startedOn: '2025-07-06',
  dayCount: 5,
  skill: 'empathy',
  reflection: '',
};

async function renderPlacements() {
  const device = createTestDevice();
  device.api.addRoute('GET /placements', {
    body: { items: [{ id: 'first', ...PLACEMENT }], limits: LIMITS },
  });
  device.api.addRoute('PUT /placements/{id}', { body: { reward: null } });
  return renderApp({ device, screen: 'Placements' });
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Waits for the refetch on focus, which renders the whole form. */
async function openOrganisationField() {
  await renderPlacements();
  await pressButton(/Mill Lane Vets/);
  await act(() => jest.advanceTimersByTimeAsync(100));
  return screen.getByLabelText('Where did you go?');
}

test('an edit is saved under the same id', async () => {
  const { api } = await renderPlacements();
  await pressButton(/Mill Lane Vets/);

  fireEvent.changeText(screen.getByLabelText('How many days?'), '3');
  await pressButton('Save');

  await waitFor(() =>
    expect(api.findRequests('PUT', '/placements/first')[0]?.body).toEqual({
      ...PLACEMENT,
      dayCount: 3,
    }),
  );
});

test('a date in the future is refused beside its field', async () => {
  await renderPlacements();
  await pressButton(/Mill Lane Vets/);

  fireEvent.changeText(screen.getByLabelText('Year'), '2099');
  await pressButton('Save');

  expect(
    await screen.findByText('Log it once it has begun.'),
  ).toBeOnTheScreen();
});

test('typed text is still there after leaving the form', async () => {
  await renderPlacements();
  await pressButton('Log a placement');
  fireEvent.changeText(
    screen.getByLabelText('Where did you go?'),
    'The library',
  );

  await pressButton('Back');
  await pressButton('Log a placement');

  expect(screen.getByDisplayValue('The library')).toBeOnTheScreen();
});

test('a keystroke renders no other field', async () => {
  const takeRenderedLabels = recordFieldRenders();
  const field = await openOrganisationField();
  takeRenderedLabels();

  await act(async () => fireEvent.changeText(field, 'The library'));

  expect(new Set(takeRenderedLabels())).toEqual(new Set(['Where did you go?']));
});

test('a keystroke does not render the screen', async () => {
  const getRenderCount = countScreenRenders();
  const field = await openOrganisationField();
  const renderCount = getRenderCount();

  await act(async () => fireEvent.changeText(field, 'The library'));

  expect(renderCount).toBeGreaterThan(0);
  expect(getRenderCount()).toBe(renderCount);
});
