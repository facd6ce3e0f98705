import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { FormTextField } from '../../src/components/forms/FormTextField';
import { useDraftForm } from '../../src/hooks/useDraftForm';
import '../../src/i18n';
import {
  createTestDevice,
  launchStore,
  type TestStore,
} from '../support/createTestDevice';

function GoalForm({ onRender }: { onRender: () => void }) {
  const { form } = useDraftForm('goal', { text: '' });
  onRender();
  return <FormTextField control={form.control} name="text" label="Goal" />;
}

function renderForm(store: TestStore, onRender = () => {}) {
  return render(
    <Provider store={store}>
      <GoalForm onRender={onRender} />
    </Provider>,
  );
}

test('a form that is mounted again shows the typed text', async () => {
  const store = await launchStore(createTestDevice());
  const { unmount } = renderForm(store);
  fireEvent.changeText(screen.getByLabelText('Goal'), 'Learn to weld');
  unmount();

  renderForm(store);

  expect(screen.getByDisplayValue('Learn to weld')).toBeOnTheScreen();
});

test('a keystroke does not re-render the owner of the form', async () => {
  const onRender = jest.fn();
  renderForm(await launchStore(createTestDevice()), onRender);
  onRender.mockClear();

  fireEvent.changeText(screen.getByLabelText('Goal'), 'L');

  expect(onRender).not.toHaveBeenCalled();
});

test('an unchanged form stores no draft', async () => {
  const store = await launchStore(createTestDevice());

  renderForm(store);

  expect(store.getState().drafts).toEqual({});
});
