import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKS } from '../../games/business/brand';
import { IDEAS } from '../../games/business/ideas';
import type { Brand, IdeaId, MonthDecision } from '../../games/business/types';
import { useProfile } from '../../hooks/useProfile';
import { furniturePalette } from '../../theme/interviewPalette';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatPounds } from '../../utils/format';
import { Art } from '../common/Art';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { PopIn } from '../common/PopIn';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { Awning } from './Awning';
import { STAFF } from './BusinessIsland';

const MAX_PRODUCT_COUNT = 8;

interface MarketStallProps {
  ideaId: IdeaId;
  brand: Brand;
  decision: MonthDecision;
  /** From 0 to 1. */
  stockFraction: number;
  /** The size of one person, in points. */
  figureSize: number;
}

/** The founder and helpers behind a counter that holds the month's stock and its price. */
export function MarketStall({
  ideaId,
  brand,
  decision,
  stockFraction,
  figureSize,
}: MarketStallProps): ReactElement {
  const { avatar } = useProfile();
  const productCount = Math.ceil(stockFraction * MAX_PRODUCT_COUNT);

  return (
    <View style={styles.stall}>
      <View style={styles.window}>
        <Row gap={0} style={styles.staff}>
          <PlayerAvatar avatar={avatar} size={figureSize} />
          {STAFF.slice(0, decision.staffCount).map(({ art }) => (
            <PopIn key={art} initialScale={0.4} style={styles.overlapping}>
              <Art name={art} size={figureSize} />
            </PopIn>
          ))}
        </Row>
        <Row gap={0} style={[styles.stock, { height: figureSize * 0.6 }]}>
          {Array.from({ length: productCount }, (_, index) => (
            <PopIn key={index} initialScale={0.4} style={styles.product}>
              <Art name={IDEAS[ideaId].art} size={figureSize * 0.6} />
            </PopIn>
          ))}
        </Row>
      </View>
      <Row style={styles.counter}>
        <Art name={MARKS[brand.markId].art} size={figureSize * 0.6} />
        <ThemedText
          variant="subheading"
          color={colors.textOnAccent}
          maxFontSizeMultiplier={1}
          style={styles.price}
        >
          {formatPounds(decision.price)}
        </ThemedText>
      </Row>
      <Awning paletteId={brand.paletteId} height={figureSize * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  stall: { flex: 1 },
  window: {
    flex: 1,
    justifyContent: 'flex-end',
    marginHorizontal: spacing.xs + 2,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: spacing.xs,
    borderRightWidth: spacing.xs,
    borderColor: furniturePalette.deskEdge,
    backgroundColor: colors.shade,
  },
  staff: {
    justifyContent: 'center',
    paddingRight: spacing.sm,
    marginBottom: -spacing.sm,
  },
  overlapping: { flexShrink: 1, minWidth: 0 },
  stock: { justifyContent: 'center' },
  product: { width: `${100 / MAX_PRODUCT_COUNT}%`, alignItems: 'center' },
  counter: {
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderTopWidth: spacing.xs + 2,
    borderColor: furniturePalette.deskTop,
    backgroundColor: furniturePalette.deskEdge,
  },
  price: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.paper,
  },
});
