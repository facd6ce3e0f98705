import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '../../support/createTestDevice';
import { pressModalBack } from '../../support/pressModalBack';
import { renderApp } from '../../support/renderApp';

const STAMPS = [
  { id: 'stamp-1', skill: 'leadership', title: 'Netball captain' },
  { id: 'stamp-2', skill: 'empathy', title: 'Helping Grandad' },
].map(stamp => ({
  ...stamp,
  note: '',
  category: 'club',
  occurredOn: '2027-01-04',
  isSimulation: false,
}));

function openPassport() {
  const device = createTestDevice();
  device.api.addRoute('GET /passport', {
    body: {
      items: STAMPS,
      totalCount: STAMPS.length,
      maxTitleLength: 80,
      maxNoteLength: 400,
    },
  });
  return renderApp({ device, screen: 'CareerPassport' });
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test("choosing a skill lists only that skill's stamps", async () => {
  await openPassport();

  await pressControl('Empathy, 1 stamp', 'checkbox');

  expect(screen.getByText('Helping Grandad')).toBeOnTheScreen();
  expect(screen.queryByText('Netball captain')).toBeNull();
});

test('an entry without a title is refused', async () => {
  await openPassport();
  await pressControl('Add your own');

  await pressControl('Stamp it');

  expect(await screen.findByText('Give it a short title.')).toBeOnTheScreen();
});

test('going back keeps an unfinished entry', async () => {
  await openPassport();
  await pressControl('Add your own');
  fireEvent.changeText(
    await screen.findByLabelText('What do you do?'),
    'Scouts',
  );
  await pressControl('Back');

  await pressControl('Add your own');

  expect(await screen.findByDisplayValue('Scouts')).toBeOnTheScreen();
});

test('a saved entry leaves no draft', async () => {
  const { api } = await openPassport();
  api.addRoute('PUT /passport/entries/{id}', { body: { reward: null } });
  await pressControl('Add your own');
  fireEvent.changeText(
    await screen.findByLabelText('What do you do?'),
    'Scouts',
  );
  await pressControl('Stamp it');
  await screen.findByText('Your stamps');

  await pressControl('Add your own');

  expect(await screen.findByLabelText('What do you do?')).toHaveDisplayValue(
    '',
  );
});

test('the back button keeps the name for the PDF', async () => {
  await openPassport();
  await pressControl('Export as PDF');
  fireEvent.changeText(
    await screen.findByLabelText(/^Name to print/),
    'Siân Price',
  );

  pressModalBack();
  await pressControl('Export as PDF');

  expect(await screen.findByDisplayValue('Siân Price')).toBeOnTheScreen();
});
