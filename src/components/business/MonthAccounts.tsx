import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthReport } from '../../games/business/types';
import { formatSignedPounds } from '../../utils/business/formatBusiness';
import { formatNumber, formatPounds } from '../../utils/format';
import { MoneySheet } from '../charts/MoneySheet';

export function MonthAccounts({
  report,
}: {
  report: MonthReport;
}): ReactElement {
  const { t } = useTranslation('business');
  const { marketingSpend, price } = report.decision;
  const runningCosts =
    marketingSpend + report.staffCost + report.rentCost + report.eventCost;

  function listCosts(costs: [label: string, cost: number][]) {
    return costs
      .filter(([, cost]) => cost > 0)
      .map(([label, cost]) => ({ label, amount: -cost }));
  }

  return (
    <>
      <MoneySheet
        title={t('accounts.profitAndLoss')}
        lines={[
          {
            label: t('accounts.sales', {
              soldCount: formatNumber(report.soldCount),
              price: formatPounds(price),
            }),
            amount: report.revenue,
          },
          ...listCosts([
            [t('accounts.costOfSales'), report.costOfSales],
            [t('accounts.waste'), report.wasteCost],
            [t('accounts.marketing'), marketingSpend],
            [t('accounts.staff'), report.staffCost],
            [t('accounts.rent'), report.rentCost],
            [t('accounts.event'), report.eventCost],
          ]),
        ]}
        total={{
          label: t(report.profit < 0 ? 'accounts.loss' : 'accounts.profit'),
          amount: report.profit,
        }}
        formatAmount={formatSignedPounds}
      />
      <MoneySheet
        title={t('accounts.cashFlow')}
        lines={[
          { label: t('accounts.openingCash'), amount: report.openingCash },
          { label: t('accounts.receipts'), amount: report.revenue },
          ...listCosts([
            [t('accounts.stockBought'), report.stockPurchaseCost],
            [t('accounts.runningCosts'), runningCosts],
          ]),
        ]}
        total={{ label: t('accounts.closingCash'), amount: report.closingCash }}
        formatAmount={formatSignedPounds}
      />
    </>
  );
}
