import { MonthHeadline } from '../../components/business/MonthHeadline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdviceList } from '../../components/business/AdviceList';
import { BusinessGate } from '../../components/business/BusinessGate';
import { CashChart } from '../../components/business/CashChart';
import { MarketStanding } from '../../components/business/MarketStanding';
import { MonthAccounts } from '../../components/business/MonthAccounts';
import { STAGE_ROUTES } from '../../components/business/stageRoutes';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { getStage } from '../../games/business/business';
import { listInsights } from '../../games/business/insights';
import type { Business } from '../../games/business/types';
import type { ScreenProps } from '../../navigation/types';
import { formatNumber, formatPounds } from '../../utils/format';

export function MonthReportScreen({
  navigation,
  route,
}: ScreenProps<'MonthReport'>): ReactElement {
  const { t } = useTranslation('business');
  const { month } = route.params;

  function renderNextAction(business: Business) {
    const stage = getStage(business);
    if (stage === 'completed' || stage === 'failed') {
      return (
        <Button
          label={t('report.seeOutcome')}
          onPress={() => navigation.popTo('Business')}
        />
      );
    }
    return (
      <Button
        label={t(`stageActions.${stage}`, { month: month + 1 })}
        onPress={() => navigation.replace(STAGE_ROUTES[stage])}
      />
    );
  }

  return (
    <BusinessGate isReady={business => business.months.length >= month}>
      {({ business }) => {
        const report = business.months[month - 1];
        const explanations = listInsights(business, month).map(
          ({ kind, value }) => ({
            kind,
            text: t(`insights.${kind}`, { value: formatNumber(value) }),
          }),
        );
        return (
          <Screen
            title={t('report.title', { month })}
            backdrop="startup"
            footer={
              month === business.months.length && renderNextAction(business)
            }
          >
            <MonthHeadline month={month} profit={report.profit} />
            {report.closingCash < 0 && (
              <Notice
                tone="error"
                message={t('report.outOfCash', {
                  amount: formatPounds(-report.closingCash),
                })}
              />
            )}
            <AdviceList items={explanations} />
            <MarketStanding report={report} />
            <MonthAccounts report={report} />
            <CashChart months={business.months.slice(0, month)} />
          </Screen>
        );
      }}
    </BusinessGate>
  );
}
