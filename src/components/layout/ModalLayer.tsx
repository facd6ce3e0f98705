import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../theme/tokens';

interface ModalLayerProps {
  label: string;
  isOpen: boolean;
  onClose: () => void;
  position: 'center' | 'flex-end';
  children: ReactNode;
}

/** The scrim under sheets and dialogs. A press on it, or Android's back button, calls `onClose`. */
export function ModalLayer({
  label,
  isOpen,
  onClose,
  position,
  children,
}: ModalLayerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      visible={isOpen}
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
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
});
