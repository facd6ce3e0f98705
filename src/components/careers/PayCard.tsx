import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CareerProfile } from '../../api/generated/careersApi';
import { colors } from '../../theme/tokens';
import { formatPounds } from '../../utils/format';
import { Card } from '../common/Card';
import { RowCard } from '../common/RowCard';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { PayBar } from './PayBar';

interface PayFigureProps {
  label: string;
  pounds: number;
  align?: 'left' | 'right';
}

function PayFigure({
  label,
  pounds,
  align = 'left',
}: PayFigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <ThemedText variant="caption" color={colors.textMuted} align={align}>
        {label}
      </ThemedText>
      <ThemedText variant="heading" align={align}>
        {formatPounds(pounds)}
      </ThemedText>
    </View>
  );
}

export function PayCard({
  pay,
  ukMedianPay,
}: Pick<CareerProfile, 'pay' | 'ukMedianPay'>): ReactElement {
  const { t } = useTranslation('careers');
  if (pay.measure === 'varies') {
    return (
      <RowCard
        art="money_bag"
        title={t('pay.varies')}
        subtitle={t('pay.variesDetail')}
      />
    );
  }
  const isQuartileRange = pay.measure === 'middle_half';
  const { low, high } =
    pay.measure === 'median' ? { low: pay.median, high: pay.median } : pay;
  const isSameSource =
    pay.source === ukMedianPay.source && pay.year === ukMedianPay.year;
  const sources = [
    pay.measure === 'starter_to_experienced'
      ? t('pay.source', { source: pay.source, year: pay.year })
      : t('pay.groupSource', {
          group: pay.occupationGroup,
          source: pay.source,
          year: pay.year,
        }),
    t(isSameSource ? 'pay.ukAverageAmount' : 'pay.ukAverageSource', {
      amount: formatPounds(ukMedianPay.median),
      source: ukMedianPay.source,
      year: ukMedianPay.year,
    }),
  ];

  return (
    <Card>
      {isQuartileRange && (
        <ThemedText variant="subheading">{t('pay.middleHalf')}</ThemedText>
      )}
      {pay.measure === 'median' ? (
        <PayFigure label={t('pay.median')} pounds={pay.median} />
      ) : (
        <Row>
          <PayFigure
            label={t(isQuartileRange ? 'pay.from' : 'pay.starter')}
            pounds={low}
          />
          <PayFigure
            label={t(isQuartileRange ? 'pay.to' : 'pay.experienced')}
            pounds={high}
            align="right"
          />
        </Row>
      )}
      <PayBar low={low} high={high} ukMedian={ukMedianPay.median} />
      <ThemedText variant="caption" color={colors.textMuted}>
        {sources.join(' ')}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
