import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthReport } from '../../games/business/types';
import { colors } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { LabelledBar } from '../charts/LabelledBar';
import { Card } from '../common/Card';

export function MarketStanding({
  report,
}: {
  report: MonthReport;
}): ReactElement {
  const { t } = useTranslation('business');
  const { soldCount, demandCount, awareness, reputation } = report;
  return (
    <Card>
      <LabelledBar
        art="shopping_bags"
        label={t('standing.served')}
        valueText={t('standing.outOf', {
          value: formatNumber(soldCount),
          total: formatNumber(demandCount),
        })}
        fraction={soldCount / Math.max(1, demandCount)}
        color={colors.pink}
      />
      <LabelledBar
        art="megaphone"
        label={t('standing.awareness')}
        valueText={`${awareness}%`}
        fraction={awareness / 100}
        color={colors.blue}
      />
      <LabelledBar
        art="glowing_star"
        label={t('standing.reputation')}
        valueText={t('standing.outOf', { value: reputation, total: 100 })}
        fraction={reputation / 100}
        color={colors.primary}
      />
    </Card>
  );
}
