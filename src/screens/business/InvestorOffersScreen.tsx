import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BusinessGate,
  type BusinessStepProps,
} from '../../components/business/BusinessGate';
import { OfferCard } from '../../components/business/OfferCard';
import { OwnershipBar } from '../../components/business/OwnershipBar';
import { Art } from '../../components/common/Art';
import { Button } from '../../components/common/Button';
import { Glim } from '../../components/common/Glim';
import { PopIn } from '../../components/common/PopIn';
import { SpeechBubble } from '../../components/common/SpeechBubble';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { Screen } from '../../components/layout/Screen';
import {
  getFounderPercent,
  getStage,
  listDeals,
} from '../../games/business/business';
import { closeRound } from '../../games/business/pitch';
import type { Deal } from '../../games/business/types';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import type { ScreenProps } from '../../navigation/types';
import { formatPercent } from '../../utils/business/formatBusiness';
import { formatPounds } from '../../utils/format';

const RESPONSE_DELAY_MS = 400;

function InvestorOffers({
  business,
  saveBusiness,
  onClosed,
}: BusinessStepProps & { onClosed: () => void }): ReactElement {
  const { t } = useTranslation('business');
  const [consideredOffer, setConsideredOffer] = useState<Deal>();
  const responses = [
    ...business.rounds[business.rounds.length - 1].responses,
  ].sort((first, second) => second.interest - first.interest);
  const offerCount = responses.filter(({ offer }) => offer).length;
  const deals = listDeals(business);
  const summary =
    offerCount > 0
      ? t('offers.summary', { count: offerCount })
      : t('offers.none');
  useAnnouncement(summary);

  function finishRound(deal: Deal | null) {
    saveBusiness(closeRound(business, deal));
    onClosed();
  }

  return (
    <Screen
      title={t('offers.title')}
      backdrop="startup"
      footer={
        <Button
          label={t('offers.continueAlone')}
          variant={offerCount > 0 ? 'secondary' : 'primary'}
          onPress={() => finishRound(null)}
        />
      }
    >
      <SpeechBubble
        portrait={<Glim pose={offerCount > 0 ? 'cheer' : 'think'} size={56} />}
        text={summary}
      />
      {responses.map((response, index) => (
        <PopIn key={response.investorId} delayMs={index * RESPONSE_DELAY_MS}>
          <OfferCard response={response} onConsider={setConsideredOffer} />
        </PopIn>
      ))}
      {consideredOffer && (
        <ConfirmDialog
          isOpen
          picture={<Art name="handshake" size={80} />}
          title={t('offers.terms', {
            amount: formatPounds(consideredOffer.amount),
            percent: consideredOffer.equityPercent,
          })}
          message={t(
            deals.length > 0 ? 'offers.dilutionEffect' : 'offers.effect',
            {
              cash: formatPounds(business.cash + consideredOffer.amount),
              before: formatPercent(getFounderPercent(deals)),
              after: formatPercent(
                getFounderPercent([...deals, consideredOffer]),
              ),
            },
          )}
          confirmLabel={t('offers.accept')}
          onConfirm={() => finishRound(consideredOffer)}
          onCancel={() => setConsideredOffer(undefined)}
        >
          <OwnershipBar deals={[...deals, consideredOffer]} />
        </ConfirmDialog>
      )}
    </Screen>
  );
}

export function InvestorOffersScreen({
  navigation,
}: ScreenProps<'InvestorOffers'>): ReactElement {
  useCelebrationPause();
  return (
    <BusinessGate isReady={business => getStage(business) === 'offers'}>
      {props => (
        <InvestorOffers
          {...props}
          onClosed={() => navigation.replace('MonthPlan')}
        />
      )}
    </BusinessGate>
  );
}
