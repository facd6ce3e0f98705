import type { ReactElement, ReactNode } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { radii, spacing } from '../../theme/tokens';

const GRADIENT_START = { x: 0.1, y: 0 };
const GRADIENT_END = { x: 0.9, y: 1 };

interface GradientPanelProps {
  stops: readonly string[];
  style?: StyleProp<ViewStyle>;
  onLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** Centres `children` on a rounded diagonal gradient. */
export function GradientPanel({
  stops,
  style,
  onLayout,
  children,
}: GradientPanelProps): ReactElement {
  const { Gradient } = useServices();
  return (
    <View onLayout={onLayout} style={[styles.panel, style]}>
      <Gradient
        colors={[...stops]}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.dialog,
  },
});
