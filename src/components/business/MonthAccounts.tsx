import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthReport } from '../../games/business/types';
import { formatNumber, formatPounds } from '../../utils/format';
import { FinancialStatement } from './FinancialStatement';

export function MonthAccounts({
  report,
}: {
  report: MonthReport;
}): ReactElement {
  const { t } = useTranslation('business');
  const { marketingSpend, price } = report.decision;
  const runningCosts =
    marketingSpend + report.staffCost + report.rentCost + report.eventCost;

  return (
    <>
      <FinancialStatement
        title={t('accounts.profitAndLoss')}
        lines={[
          {
            label: t('accounts.sales', {
              soldCount: formatNumber(report.soldCount),
              price: formatPounds(price),
            }),
            amount: report.revenue,
          },
          { label: t('accounts.costOfSales'), amount: -report.costOfSales },
          {
            label: t('accounts.grossProfit'),
            amount: report.revenue - report.costOfSales,
            isTotal: true,
          },
          { label: t('accounts.waste'), amount: -report.wasteCost },
          { label: t('accounts.marketing'), amount: -marketingSpend },
          { label: t('accounts.staff'), amount: -report.staffCost },
          { label: t('accounts.rent'), amount: -report.rentCost },
          { label: t('accounts.event'), amount: -report.eventCost },
          {
            label: t(report.profit < 0 ? 'accounts.loss' : 'accounts.profit'),
            amount: report.profit,
            isTotal: true,
          },
        ]}
      />
      <FinancialStatement
        title={t('accounts.cashFlow')}
        lines={[
          { label: t('accounts.openingCash'), amount: report.openingCash },
          { label: t('accounts.receipts'), amount: report.revenue },
          {
            label: t('accounts.stockBought'),
            amount: -report.stockPurchaseCost,
          },
          { label: t('accounts.runningCosts'), amount: -runningCosts },
          {
            label: t('accounts.closingCash'),
            amount: report.closingCash,
            isTotal: true,
          },
        ]}
      />
    </>
  );
}
