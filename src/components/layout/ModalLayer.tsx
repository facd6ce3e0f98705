import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../theme/tokens';
import { ModalQueue, useModalQueue } from './ModalQueue';

interface ModalLayerProps {
  label: string;
  isOpen: boolean;
  onClose: () => void;
  position: 'center' | 'flex-end';
  children: ReactNode;
}

/**
 * The scrim under sheets and dialogs. A press on it, or Android's back button, calls `onClose`.
 * It waits for any other open modal to close, unless it is rendered inside that modal.
 */
export function ModalLayer({
  label,
  isOpen,
  onClose,
  position,
  children,
}: ModalLayerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const isVisible = useModalQueue(isOpen && isFocused);
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layer, { justifyContent: position }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <ModalQueue>{children}</ModalQueue>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
});
