import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Presses Android's back button while a sheet or a dialog is open. */
export function pressModalBack(): void {
  const openModal = screen
    .UNSAFE_getAllByType(Modal)
    .findLast(modal => modal.props.visible);
  if (!openModal) {
    throw new Error('Expected a visible Modal');
  }
  fireEvent(openModal, 'requestClose');
}
