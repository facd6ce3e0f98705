import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MonthReport } from '../../games/business/types';
import { colors } from '../../theme/tokens';
import {
  formatSignedPounds,
  formatThousandsOfPounds,
} from '../../utils/business/formatBusiness';
import { LineChart } from '../charts/LineChart';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const AXIS_STEP = 2000;
const PERIOD_MONTH_COUNT = 6;

/** `months` must not be empty. The time axis grows by half a year at a time. */
export function CashChart({ months }: { months: MonthReport[] }): ReactElement {
  const { t } = useTranslation('business');
  const values = [
    months[0].openingCash,
    ...months.map(report => report.closingCash),
  ];
  const lastMonth =
    Math.ceil(months.length / PERIOD_MONTH_COUNT) * PERIOD_MONTH_COUNT;
  const summary = t('cashChart.summary', {
    start: formatSignedPounds(values[0]),
    end: formatSignedPounds(values[months.length]),
    month: months.length,
  });

  return (
    <Card>
      <ThemedText variant="subheading">{t('cashChart.title')}</ThemedText>
      <LineChart
        values={values}
        slotCount={lastMonth + 1}
        maxValue={Math.ceil(Math.max(...values) / AXIS_STEP) * AXIS_STEP}
        color={colors.orange}
        formatValue={formatThousandsOfPounds}
        label={summary}
      />
      <Row style={styles.axis}>
        <ThemedText variant="caption" color={colors.textMuted}>
          {t('cashChart.launch')}
        </ThemedText>
        <ThemedText variant="caption" color={colors.textMuted}>
          {t('month', { month: lastMonth })}
        </ThemedText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: 'space-between' },
});
