import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  DISMISSAL_DURATION_MS,
  ModalQueue,
  useModalQueue,
} from '../../../src/components/layout/ModalQueue';

function QueuedModal({ name }: { name: string }) {
  return useModalQueue(true) ? <Text>{name}</Text> : null;
}

function OpenModals({ names }: { names: string[] }) {
  return (
    <ModalQueue>
      {names.map(name => (
        <QueuedModal key={name} name={name} />
      ))}
    </ModalQueue>
  );
}

test('a modal waits while an earlier one is open', () => {
  render(<OpenModals names={['Report']} />);

  screen.rerender(<OpenModals names={['Help', 'Report']} />);

  expect(screen.getByText('Report')).toBeOnTheScreen();
  expect(screen.queryByText('Help')).toBeNull();
});

test('a waiting modal appears after the earlier one has faded out', () => {
  render(<OpenModals names={['Report', 'Help']} />);

  screen.rerender(<OpenModals names={['Help']} />);
  expect(screen.queryByText('Help')).toBeNull();
  act(() => jest.advanceTimersByTime(DISMISSAL_DURATION_MS));

  expect(screen.getByText('Help')).toBeOnTheScreen();
});

test('closing a waiting modal leaves the visible one in place', () => {
  render(<OpenModals names={['Report', 'Help']} />);

  screen.rerender(<OpenModals names={['Report']} />);

  expect(screen.getByText('Report')).toBeOnTheScreen();
});
