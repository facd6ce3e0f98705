import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { LiveText } from '../../../src/components/feedback/LiveText';

const announce = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);

beforeEach(() => announce.mockClear());

test('does not announce its first text', () => {
  render(<LiveText>12 careers</LiveText>);

  expect(announce).not.toHaveBeenCalled();
});

test('announces a change of text on iOS', () => {
  const { rerender } = render(<LiveText>12 careers</LiveText>);

  rerender(<LiveText>3 careers</LiveText>);

  expect(announce).toHaveBeenCalledWith('3 careers', { queue: true });
});
