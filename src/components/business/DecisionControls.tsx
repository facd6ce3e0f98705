import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPosition } from '../../games/business/business';
import { IDEAS } from '../../games/business/ideas';
import { getNextAwareness } from '../../games/business/market';
import {
  BULK_DISCOUNT,
  getDecisionLimits,
  HIRING_COST,
  MARKETING_STEP,
  MAX_MARKETING_SPEND,
  MAX_STAFF_COUNT,
  MONTHLY_WAGE,
  type MonthPlan,
} from '../../games/business/month';
import type { Business, MonthDecision } from '../../games/business/types';
import { formatNumber, formatPounds } from '../../utils/format';
import { Card } from '../common/Card';
import { Stepper } from '../forms/Stepper';

interface DecisionControlsProps {
  business: Business;
  decision: MonthDecision;
  plan: MonthPlan;
  onChange: (changes: Partial<MonthDecision>) => void;
}

export function DecisionControls({
  business,
  decision,
  plan,
  onChange,
}: DecisionControlsProps): ReactElement {
  const { t } = useTranslation('business');
  const idea = IDEAS[business.ideaId];
  const limits = getDecisionLimits(business);

  return (
    <Card>
      <Stepper
        label={t('plan.price')}
        hint={t('plan.priceHint', {
          cost: formatPounds(idea.unitCost),
          price: formatPounds(idea.typicalPrice),
        })}
        value={decision.price}
        min={limits.minPrice}
        max={limits.maxPrice}
        step={idea.priceStep}
        formatValue={formatPounds}
        onChange={price => onChange({ price })}
      />
      <Stepper
        label={t('plan.order')}
        hint={t('plan.orderHint', {
          cost: formatPounds(plan.stockPurchaseCost),
          discount: BULK_DISCOUNT * 100,
          bulkCount: limits.bulkOrderCount,
        })}
        value={decision.orderCount}
        min={0}
        max={limits.maxOrderCount}
        step={idea.orderStep}
        formatValue={formatNumber}
        onChange={orderCount => onChange({ orderCount })}
      />
      <Stepper
        label={t('plan.marketing')}
        hint={t('plan.marketingHint', {
          current: getPosition(business).awareness,
          next: getNextAwareness(business, decision),
        })}
        value={decision.marketingSpend}
        min={0}
        max={MAX_MARKETING_SPEND}
        step={MARKETING_STEP}
        formatValue={formatPounds}
        onChange={marketingSpend => onChange({ marketingSpend })}
      />
      <Stepper
        label={t('plan.staff')}
        hint={t('plan.staffHint', {
          wage: formatPounds(MONTHLY_WAGE),
          fee: formatPounds(HIRING_COST),
        })}
        value={decision.staffCount}
        min={0}
        max={MAX_STAFF_COUNT}
        step={1}
        onChange={staffCount => onChange({ staffCount })}
      />
    </Card>
  );
}
