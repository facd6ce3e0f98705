import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../theme/tokens';
import { formatMonthName } from '../../utils/business/formatBusiness';
import { formatPounds } from '../../utils/format';
import { Art } from '../common/Art';
import { PopIn } from '../common/PopIn';
import { ThemedText } from '../common/ThemedText';

interface MonthHeadlineProps {
  month: number;
  profit: number;
}

export function MonthHeadline({
  month,
  profit,
}: MonthHeadlineProps): ReactElement {
  const { t } = useTranslation('business');
  const isLoss = profit < 0;
  const label = t(isLoss ? 'report.loss' : 'report.profit', {
    monthName: formatMonthName(month - 1),
  });
  const amount = formatPounds(Math.abs(profit));
  useAnnouncement(`${label}: ${amount}`);

  return (
    <PopIn style={styles.headline}>
      <Art name={isLoss ? 'chart_decreasing' : 'pound_banknote'} size={84} />
      <View style={styles.result}>
        <ThemedText variant="subheading">{label}</ThemedText>
        <ThemedText
          variant="display"
          color={isLoss ? colors.warning : colors.success}
        >
          {amount}
        </ThemedText>
      </View>
    </PopIn>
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
