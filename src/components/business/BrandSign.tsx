import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKS } from '../../games/business/brand';
import type { Brand } from '../../games/business/types';
import { useServices } from '../../services/ServicesContext';
import { brandPalettes } from '../../theme/businessPalette';
import { colors, fonts, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';

export function BrandSign({
  name,
  brand,
}: {
  name: string;
  brand: Brand;
}): ReactElement {
  const { Gradient } = useServices();
  const palette = brandPalettes[brand.paletteId];

  return (
    <View style={styles.sign}>
      <Gradient colors={palette.gradient} style={StyleSheet.absoluteFill} />
      <View style={styles.mark}>
        <Art name={MARKS[brand.markId].art} size={sizes.art} />
      </View>
      <View style={styles.text}>
        <ThemedText variant="heading" color={palette.text} style={styles.name}>
          {name}
        </ThemedText>
        {brand.tagline.trim() !== '' && (
          <ThemedText color={palette.text}>{brand.tagline}</ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.card,
  },
  mark: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  text: { flex: 1 },
  name: { fontFamily: fonts.strong },
});
