import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { getForecastFractions } from '../../games/business/forecast';
import type { MonthPlan } from '../../games/business/month';
import type { Business, MonthDecision } from '../../games/business/types';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useServices } from '../../services/ServicesContext';
import type { ArtName } from '../../theme/art.generated';
import { streetPalette } from '../../theme/businessPalette';
import { radii, spacing } from '../../theme/tokens';
import { SceneBackdrop } from '../arcade/SceneBackdrop';
import { Art } from '../common/Art';
import { PopIn } from '../common/PopIn';
import { MarketStall } from './MarketStall';

const SEASONS = [
  { name: 'winter', art: 'snowflake' },
  { name: 'spring', art: 'tulip' },
  { name: 'summer', art: 'sun' },
  { name: 'autumn', art: 'fallen_leaf' },
] as const;
const CUSTOMER_ART: ArtName[] = [
  'woman_curly_hair',
  'man_medium_dark_skin_tone',
  'woman_with_headscarf_medium_skin_tone',
  'old_man_light_skin_tone',
  'woman_dark_skin_tone_curly_hair',
  'man_light_skin_tone_red_hair',
  'man_wearing_turban_medium_skin_tone',
  'woman_medium_light_skin_tone',
  'old_woman_dark_skin_tone',
  'person_medium_skin_tone',
];
const FIGURES_PER_WIDTH = 8.5;
const FIGURES_PER_HEIGHT = 3.7;
const TALL_FIGURES_PER_HEIGHT = 5.6;

interface CustomerProps {
  index: number;
  size: number;
  isServed: boolean;
}

function Customer({ index, size, isServed }: CustomerProps): ReactElement {
  const { coats } = streetPalette;
  return (
    <View style={!isServed && styles.unserved}>
      <Art name={CUSTOMER_ART[index]} size={size} style={styles.head} />
      <View
        style={[
          styles.coat,
          { height: size * 0.6, backgroundColor: coats[index % coats.length] },
        ]}
      />
    </View>
  );
}

interface StreetSceneProps {
  business: Business;
  decision: MonthDecision;
  plan: MonthPlan;
}

/** Pictures `plan`: the queue follows demand, and the customers who cannot be served are faded. */
export function StreetScene({
  business,
  decision,
  plan,
}: StreetSceneProps): ReactElement {
  const { Gradient } = useServices();
  const { contentWidth, isTall } = useContentLayout();
  const figureSize = contentWidth / FIGURES_PER_WIDTH;
  const height =
    figureSize * (isTall ? TALL_FIGURES_PER_HEIGHT : FIGURES_PER_HEIGHT);
  // December to February is winter, and every business opens in January.
  const season = SEASONS[Math.floor(((business.months.length + 1) % 12) / 3)];
  const { demand, stock, capacity } = getForecastFractions(plan);
  const customerCount = Math.ceil(demand * CUSTOMER_ART.length);
  const servedCount = Math.ceil(
    Math.min(stock, capacity) * CUSTOMER_ART.length,
  );

  return (
    <View aria-hidden style={[styles.scene, { height }]}>
      <Gradient
        colors={[...streetPalette.sky[season.name]]}
        style={StyleSheet.absoluteFill}
      />
      <SceneBackdrop>
        <Path
          d="M0 90V50h9V38h10v18h30V46h8V58h7V40h9v12h8V34h9v20h10v36z"
          fill={streetPalette.skyline}
          opacity={0.3}
        />
        <Path d="M0 72h100v28H0z" fill={streetPalette.pavement} />
        <Path d="M0 72h100v2H0z" fill={streetPalette.kerb} />
      </SceneBackdrop>
      <Art name={season.art} size={figureSize} style={styles.season} />
      {decision.marketingSpend > 0 && (
        <PopIn
          key={decision.marketingSpend}
          initialScale={0.6}
          style={styles.megaphone}
        >
          <Art name="megaphone" size={figureSize * 0.8} />
        </PopIn>
      )}
      {business.brand && (
        <MarketStall
          ideaId={business.ideaId}
          brand={business.brand}
          decision={decision}
          stockFraction={stock}
          figureSize={figureSize}
        />
      )}
      <View style={styles.queue}>
        {CUSTOMER_ART.slice(0, customerCount).map((art, index) => (
          <PopIn
            key={art}
            initialScale={0.4}
            style={[
              styles.customer,
              index % 2 === 0 ? styles.frontRow : { bottom: figureSize * 0.5 },
              { left: index * figureSize * 0.33 },
            ]}
          >
            <Customer
              index={index}
              size={figureSize * 0.85}
              isServed={index < servedCount}
            />
          </PopIn>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  season: { position: 'absolute', top: spacing.sm, right: spacing.md },
  megaphone: { position: 'absolute', top: spacing.lg, left: '52%' },
  queue: { flex: 1 },
  customer: { position: 'absolute' },
  frontRow: { bottom: 0, zIndex: 1 },
  head: { zIndex: 1, marginBottom: -spacing.xs - 2 },
  coat: {
    marginHorizontal: 2,
    borderRadius: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  unserved: { opacity: 0.35 },
});
