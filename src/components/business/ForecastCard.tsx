import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthPlan } from '../../games/business/month';
import { colors } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { LabelledBar } from '../charts/LabelledBar';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';

function getLimit({
  minDemandCount,
  maxDemandCount,
  availableCount,
  capacityCount,
}: MonthPlan): 'stock' | 'capacity' | 'surplus' | 'balanced' {
  if (Math.min(availableCount, capacityCount) < minDemandCount) {
    return availableCount < capacityCount ? 'stock' : 'capacity';
  }
  return availableCount > Math.min(maxDemandCount, capacityCount)
    ? 'surplus'
    : 'balanced';
}

export function ForecastCard({
  plan,
  leftoverCount,
}: {
  plan: MonthPlan;
  leftoverCount: number;
}): ReactElement {
  const { t } = useTranslation('business');
  const { minDemandCount, maxDemandCount, availableCount, capacityCount } =
    plan;
  const scale = Math.max(maxDemandCount, availableCount, capacityCount);
  const limit = getLimit(plan);

  return (
    <Card>
      <LabelledBar
        art="shopping_bags"
        label={t('plan.demand')}
        valueText={t('plan.range', {
          min: formatNumber(minDemandCount),
          max: formatNumber(maxDemandCount),
        })}
        fraction={(minDemandCount + maxDemandCount) / 2 / scale}
        color={colors.pink}
      />
      <LabelledBar
        art="package"
        label={
          leftoverCount > 0
            ? t('plan.availableWithLeftovers', { leftoverCount })
            : t('plan.available')
        }
        valueText={formatNumber(availableCount)}
        fraction={availableCount / scale}
        color={colors.orange}
      />
      <LabelledBar
        art="raising_hands_medium_skin_tone"
        label={t('plan.capacity')}
        valueText={formatNumber(capacityCount)}
        fraction={capacityCount / scale}
        color={colors.blue}
      />
      {/* One line, so that the steppers below do not move while they are held. */}
      <ThemedText
        variant="captionStrong"
        color={limit === 'balanced' ? colors.success : colors.warning}
      >
        {t(`plan.limits.${limit}`)}
      </ThemedText>
    </Card>
  );
}
