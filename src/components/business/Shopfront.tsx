import { Awning } from './Awning';
import { type DraftStorage, useDraftValue } from '../../hooks/useDraftStorage';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GROUPS } from '../../games/business/brand';
import { IDEAS } from '../../games/business/ideas';
import type { Brand, Business } from '../../games/business/types';
import { furniturePalette } from '../../theme/interviewPalette';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { BrandSign } from './BrandSign';

const MIN_WINDOW_HEIGHT = 720;
const PRODUCT_COUNT = 3;

/** Previews `draft` on a market stall. A short phone shows only the sign. */
export function Shopfront({
  business,
  draft,
}: {
  business: Business;
  draft: DraftStorage<Brand>;
}): ReactElement {
  const brand = useDraftValue(draft);
  const { height } = useWindowDimensions();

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
          <Awning paletteId={brand.paletteId} height={spacing.xxl} />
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
});
