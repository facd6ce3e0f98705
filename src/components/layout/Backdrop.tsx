import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { gradients } from '../../theme/tokens';
import { Starfield } from './Starfield';

const GLOW_HEIGHT = 440;

/** The night sky, a district's glow, or the colours of a full-height gradient. */
export type BackdropStyle = keyof typeof gradients | readonly string[];

export const Backdrop = memo(function GradientBackdrop({
  backdrop,
}: {
  backdrop: BackdropStyle;
}): ReactElement {
  const { Gradient } = useServices();
  const isDistrictGlow = typeof backdrop === 'string' && backdrop !== 'sky';
  const gradientColors =
    typeof backdrop === 'string' ? gradients[backdrop] : backdrop;

  return (
    <View
      style={[styles.layer, isDistrictGlow ? styles.glow : styles.fullHeight]}
    >
      <Gradient colors={[...gradientColors]} style={StyleSheet.absoluteFill} />
      {!isDistrictGlow && <Starfield />}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  glow: { height: GLOW_HEIGHT },
  fullHeight: { bottom: 0 },
});
