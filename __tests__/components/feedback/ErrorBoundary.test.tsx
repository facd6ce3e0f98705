import '../../../src/i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from '../../../src/components/feedback/ErrorBoundary';

function FailingScreen(): never {
  throw new Error('Render failed');
}

test('a crash offers a retry before a reset', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onReset = jest.fn();
  render(
    <ErrorBoundary onReset={onReset}>
      <FailingScreen />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(onReset).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Refresh the app' }));

  expect(onReset).toHaveBeenCalledTimes(1);
});
