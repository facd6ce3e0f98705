import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getPosition } from '../../games/business/business';
import {
  getForecastFractions,
  getSalesLimit,
} from '../../games/business/forecast';
import type { MonthPlan } from '../../games/business/month';
import type { Business, MonthDecision } from '../../games/business/types';
import { colors, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { MeterRow } from '../charts/MeterRow';
import { Card } from '../common/Card';
import { LiveText } from '../feedback/LiveText';
import { StreetScene } from './StreetScene';

const MIN_WINDOW_HEIGHT_FOR_SCENE = 720;

interface ForecastCardProps {
  business: Business;
  decision: MonthDecision;
  plan: MonthPlan;
}

/** A short phone leaves out the scene, so that the meters and the controls are visible together. */
export function ForecastCard({
  business,
  decision,
  plan,
}: ForecastCardProps): ReactElement {
  const { t } = useTranslation('business');
  const { height } = useWindowDimensions();
  const fractions = getForecastFractions(plan);
  const limit = getSalesLimit(plan);
  const leftoverCount = getPosition(business).stockCount;

  return (
    <Card style={styles.card}>
      {height >= MIN_WINDOW_HEIGHT_FOR_SCENE && (
        <StreetScene business={business} decision={decision} plan={plan} />
      )}
      <View style={styles.figures}>
        <MeterRow
          meters={[
            {
              art: 'package',
              label:
                leftoverCount > 0
                  ? t('plan.availableWithLeftovers', { leftoverCount })
                  : t('plan.available'),
              valueText: formatNumber(plan.availableCount),
              fraction: fractions.stock,
              color: colors.orange,
              isLow: limit === 'stock',
            },
            {
              art: 'raising_hands_medium_skin_tone',
              label: t('plan.capacity'),
              valueText: formatNumber(plan.capacityCount),
              fraction: fractions.capacity,
              color: colors.blue,
              isLow: limit === 'capacity',
            },
            {
              art: 'shopping_bags',
              label: t('plan.demand'),
              valueText: t('plan.range', {
                min: formatNumber(plan.minDemandCount),
                max: formatNumber(plan.maxDemandCount),
              }),
              fraction: fractions.demand,
              color: colors.pink,
            },
          ]}
        />
        {/* One line, so that the steppers below do not move while they are held. */}
        <LiveText
          variant="captionStrong"
          align="center"
          color={limit === 'balanced' ? colors.success : colors.warning}
        >
          {t(`plan.limits.${limit}`)}
        </LiveText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, overflow: 'hidden', padding: 0 },
  figures: { gap: spacing.xs, padding: spacing.md },
});
