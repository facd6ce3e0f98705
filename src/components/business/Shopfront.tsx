import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GROUPS } from '../../games/business/brand';
import { IDEAS } from '../../games/business/ideas';
import type { Brand, Business } from '../../games/business/types';
import { brandPalettes } from '../../theme/businessPalette';
import { furniturePalette } from '../../theme/interviewPalette';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { BrandSign } from './BrandSign';

const MIN_WINDOW_HEIGHT = 720;
const STRIPE_COUNT = 9;
const PRODUCT_COUNT = 3;

/** Previews `brand` on a market stall. A short phone shows only the sign. */
export function Shopfront({
  business,
  brand,
}: {
  business: Business;
  brand: Brand;
}): ReactElement {
  const { height } = useWindowDimensions();
  const stripeColors = [
    brandPalettes[brand.paletteId].gradient[0],
    colors.paper,
  ];

  return (
    <View>
      <BrandSign name={business.name} brand={brand} />
      {height >= MIN_WINDOW_HEIGHT && (
        <View aria-hidden style={styles.stall}>
          <View style={styles.window}>
            {Array.from({ length: PRODUCT_COUNT }, (_, index) => (
              <Art
                key={index}
                name={IDEAS[business.ideaId].art}
                size={sizes.art + 4}
              />
            ))}
            <Art name={GROUPS[brand.audienceId].art} size={76} />
          </View>
          <View style={styles.awning}>
            {Array.from({ length: STRIPE_COUNT }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.stripe,
                  { backgroundColor: stripeColors[index % 2] },
                ]}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stall: { marginHorizontal: spacing.lg },
  window: {
    height: 132,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    marginHorizontal: spacing.sm,
    borderWidth: 6,
    borderTopWidth: 0,
    borderBottomWidth: spacing.lg,
    borderColor: furniturePalette.deskEdge,
    backgroundColor: colors.borderStrong,
  },
  awning: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
  },
  stripe: {
    flex: 1,
    height: spacing.xxl,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
});
