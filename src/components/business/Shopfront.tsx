import { Awning } from './Awning';
import { type DraftStorage, useDraftValue } from '../../hooks/useDraftStorage';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GROUPS } from '../../games/business/brand';
import { IDEAS } from '../../games/business/ideas';
import type { Brand, Business } from '../../games/business/types';
import { useContentLayout } from '../../hooks/useContentLayout';
import { furniturePalette } from '../../theme/interviewPalette';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { BrandSign } from './BrandSign';

const MIN_WINDOW_HEIGHT = 720;
const PRODUCT_COUNT = 3;
const STALL_HEIGHT = 132;
const TALL_SCALE = 2.4;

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
  const scale = useContentLayout().isTall ? TALL_SCALE : 1;

  return (
    <View>
      <BrandSign name={business.name} brand={brand} />
      {height >= MIN_WINDOW_HEIGHT && (
        <View aria-hidden style={styles.stall}>
          <View style={[styles.window, { height: STALL_HEIGHT * scale }]}>
            {Array.from({ length: PRODUCT_COUNT }, (_, index) => (
              <Art
                key={index}
                name={IDEAS[business.ideaId].art}
                size={(sizes.art + 4) * scale}
              />
            ))}
            <Art name={GROUPS[brand.audienceId].art} size={76 * scale} />
          </View>
          <Awning paletteId={brand.paletteId} height={spacing.xxl * scale} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stall: { marginHorizontal: spacing.lg },
  window: {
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
