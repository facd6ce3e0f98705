import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getLastReport,
  getStage,
  listDeals,
  MONTH_COUNT,
} from '../../games/business/business';
import type { Business } from '../../games/business/types';
import { colors, fonts } from '../../theme/tokens';
import { formatSignedPounds } from '../../utils/business/formatBusiness';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Glim } from '../common/Glim';
import { SpeechBubble } from '../common/SpeechBubble';
import { StatPill } from '../common/StatPill';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { ScrollRow } from '../layout/ScrollRow';
import { Section } from '../layout/Section';
import { BrandSign } from './BrandSign';
import { BusinessOutcome } from './BusinessOutcome';
import { CashChart } from './CashChart';
import { JourneyPath } from './JourneyPath';
import { MarketStanding } from './MarketStanding';
import { OwnershipBar } from './OwnershipBar';

const JOURNEY_INDEXES = { brand: 1, pitch: 2, offers: 2, trading: 3 };

interface BusinessOverviewProps {
  business: Business;
  previousBestValue: number;
  onOpenMonth: (month: number) => void;
}

export function BusinessOverview({
  business,
  previousBestValue,
  onOpenMonth,
}: BusinessOverviewProps): ReactElement {
  const { t } = useTranslation('business');
  const stage = getStage(business);
  const lastReport = getLastReport(business);
  const hasEnded = stage === 'completed' || stage === 'failed';

  return (
    <>
      {business.brand ? (
        <BrandSign name={business.name} brand={business.brand} />
      ) : (
        <Card isPaper>
          <ThemedText
            variant="heading"
            color={colors.textOnAccent}
            align="center"
            style={styles.name}
          >
            {business.name}
          </ThemedText>
        </Card>
      )}
      {hasEnded ? (
        <BusinessOutcome
          business={business}
          previousBestValue={previousBestValue}
        />
      ) : (
        <Row isWrapping style={styles.stats}>
          <StatPill
            art="pound_banknote"
            text={formatSignedPounds(business.cash)}
            accessibilityLabel={t('plan.cashInHand', {
              cash: formatSignedPounds(business.cash),
            })}
          />
          <StatPill
            art="spiral_calendar"
            text={t('home.monthsTraded', {
              monthCount: business.months.length,
              total: MONTH_COUNT,
            })}
          />
        </Row>
      )}
      {!hasEnded && !lastReport && (
        <>
          <JourneyPath currentIndex={JOURNEY_INDEXES[stage]} />
          <SpeechBubble
            portrait={<Glim pose="point" size={56} />}
            text={t(`home.guidance.${stage}`)}
          />
        </>
      )}
      {lastReport && (
        <>
          <CashChart months={business.months} />
          <MarketStanding report={lastReport} />
          <Section title={t('ownership.title')}>
            <OwnershipBar deals={listDeals(business)} />
          </Section>
          <Section title={t('home.accounts')}>
            <ScrollRow>
              {business.months
                .map((report, index) => (
                  <Chip
                    key={index}
                    label={t('home.monthChip', {
                      month: index + 1,
                      profit: formatSignedPounds(report.profit),
                    })}
                    onPress={() => onOpenMonth(index + 1)}
                  />
                ))
                .reverse()}
            </ScrollRow>
          </Section>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: fonts.strong },
  stats: { justifyContent: 'center' },
});
