import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Brand } from '../../games/business/types';
import { brandPalettes } from '../../theme/businessPalette';
import { colors, radii } from '../../theme/tokens';

const STRIPE_COUNT = 9;

interface AwningProps {
  paletteId: Brand['paletteId'];
  height: number;
}

/** Hangs from the top of its parent, in a brand's colour. */
export function Awning({ paletteId, height }: AwningProps): ReactElement {
  const stripeColors = [brandPalettes[paletteId].gradient[0], colors.paper];
  return (
    <View style={[styles.awning, { height }]}>
      {Array.from({ length: STRIPE_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.stripe, { backgroundColor: stripeColors[index % 2] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  awning: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
  },
  stripe: {
    flex: 1,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
});
