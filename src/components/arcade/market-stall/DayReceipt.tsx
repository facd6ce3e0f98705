import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DayReport,
  getProfitPence,
  PITCH_FEE_PENCE,
} from '../../../games/market-stall/rules';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatPence } from '../../../utils/arcade/formatPence';
import { PopIn } from '../../common/PopIn';
import { MoneySheet } from '../../charts/MoneySheet';

interface DayReceiptProps {
  report: DayReport;
}

export function DayReceipt({ report }: DayReceiptProps): ReactElement {
  const { t } = useTranslation('games');
  const { soldCount, stock, demand, pricePence, revenuePence, costPence } =
    report;
  const profitPence = getProfitPence(report);
  const title = t(
    profitPence < 0 ? 'marketStall.lossTitle' : 'marketStall.profitTitle',
    { amount: formatPence(Math.abs(profitPence)) },
  );
  useAnnouncement(title);

  function describeDemand(): string {
    if (demand > stock) {
      return t('marketStall.soldOut', { count: demand - stock });
    }
    return demand === stock
      ? t('marketStall.exactStock')
      : t('marketStall.leftOver', { unsold: stock - demand });
  }

  return (
    <PopIn initialScale={0.95}>
      <MoneySheet
        title={title}
        lines={[
          {
            label: t('marketStall.sales', {
              sold: soldCount,
              price: formatPence(pricePence),
            }),
            amount: revenuePence,
          },
          {
            label: t('marketStall.stockCost', { stock }),
            amount: PITCH_FEE_PENCE - costPence,
          },
          { label: t('marketStall.pitchFee'), amount: -PITCH_FEE_PENCE },
        ]}
        total={{ label: t('marketStall.profit'), amount: profitPence }}
        formatAmount={formatPence}
        note={describeDemand()}
      />
    </PopIn>
  );
}
