import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdviceList } from '../../components/business/AdviceList';
import { BusinessGate } from '../../components/business/BusinessGate';
import { CashChart } from '../../components/business/CashChart';
import { MarketStanding } from '../../components/business/MarketStanding';
import { MonthAccounts } from '../../components/business/MonthAccounts';
import { STAGE_ROUTES } from '../../components/business/stageRoutes';
import { Art } from '../../components/common/Art';
import { Button } from '../../components/common/Button';
import { PopIn } from '../../components/common/PopIn';
import { ThemedText } from '../../components/common/ThemedText';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { getStage } from '../../games/business/business';
import { listInsights } from '../../games/business/insights';
import type { Business } from '../../games/business/types';
import type { ScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme/tokens';
import { formatMonthName } from '../../utils/business/formatBusiness';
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
        const isLoss = report.profit < 0;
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
            <PopIn style={styles.headline}>
              <Art
                name={isLoss ? 'chart_decreasing' : 'pound_banknote'}
                size={84}
              />
              <View style={styles.result}>
                <ThemedText variant="subheading">
                  {t(isLoss ? 'report.loss' : 'report.profit', {
                    monthName: formatMonthName(month - 1),
                  })}
                </ThemedText>
                <ThemedText
                  variant="display"
                  color={isLoss ? colors.warning : colors.success}
                >
                  {formatPounds(Math.abs(report.profit))}
                </ThemedText>
              </View>
            </PopIn>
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

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  result: { flexShrink: 1 },
});
