import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getFounderPercent,
  getStage,
  getValuation,
  listDeals,
} from '../../games/business/business';
import { listLessons } from '../../games/business/insights';
import type { Business } from '../../games/business/types';
import { colors, spacing } from '../../theme/tokens';
import {
  formatPercent,
  formatSignedPounds,
} from '../../utils/business/formatBusiness';
import { formatPounds } from '../../utils/format';
import { MoneySheet } from '../charts/MoneySheet';
import { Glim } from '../common/Glim';
import { SpeechBubble } from '../common/SpeechBubble';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { AdviceList } from './AdviceList';

interface BusinessOutcomeProps {
  business: Business;
  previousBestValue: number;
}

export function BusinessOutcome({
  business,
  previousBestValue,
}: BusinessOutcomeProps): ReactElement {
  const { t } = useTranslation('business');
  const hasFailed = getStage(business) === 'failed';
  const valuation = getValuation(business);
  const lessons = listLessons(business).map(({ kind, monthCount }) => ({
    kind,
    text: t(`lessons.${kind}`, {
      months: t('lessonMonths', { count: monthCount }),
    }),
  }));

  return (
    <>
      <View style={styles.headline}>
        <ThemedText variant="heading" align="center">
          {hasFailed
            ? t('outcome.failedTitle', { month: business.months.length })
            : t('outcome.completedTitle')}
        </ThemedText>
        {!hasFailed && (
          <ThemedText variant="display" color={colors.primary}>
            {formatPounds(valuation.founderValue)}
          </ThemedText>
        )}
        {previousBestValue > 0 &&
          valuation.founderValue > previousBestValue && (
            <Tag
              isSolid
              art="trophy"
              color={colors.primary}
              label={t('outcome.newBest')}
            />
          )}
      </View>
      <SpeechBubble
        portrait={<Glim pose={hasFailed ? 'think' : 'cheer'} size={56} />}
        text={t(
          hasFailed ? 'outcome.failedMessage' : 'outcome.completedMessage',
        )}
      />
      {lessons.length > 0 && <AdviceList items={lessons} />}
      {!hasFailed && (
        <MoneySheet
          title={t('outcome.valuation')}
          lines={[
            { label: t('outcome.assets'), amount: valuation.assets },
            { label: t('outcome.goodwill'), amount: valuation.goodwill },
            {
              label: t('outcome.investorsShare'),
              amount: valuation.founderValue - valuation.total,
            },
          ].filter(line => line.amount !== 0)}
          total={{
            label: t('outcome.yourShare', {
              percent: formatPercent(getFounderPercent(listDeals(business))),
            }),
            amount: valuation.founderValue,
          }}
          formatAmount={formatSignedPounds}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: spacing.xs },
});
