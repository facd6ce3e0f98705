import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INVESTORS } from '../../games/business/investors';
import { MIN_OFFER_INTEREST } from '../../games/business/pitch';
import type { Deal, InvestorResponse } from '../../games/business/types';
import { colors, spacing } from '../../theme/tokens';
import { formatChange } from '../../utils/business/formatBusiness';
import { formatPounds } from '../../utils/format';
import { LabelledBar } from '../charts/LabelledBar';
import { Art } from '../common/Art';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const FACTORS = ['slides', 'numbers', 'answer', 'price'] as const;

interface OfferCardProps {
  response: InvestorResponse;
  onConsider: (offer: Deal) => void;
}

export function OfferCard({
  response: { investorId, interest, points, offer },
  onConsider,
}: OfferCardProps): ReactElement {
  const { t } = useTranslation('business');
  const { art, priority } = INVESTORS[investorId];
  const name = t(`investors.${investorId}.name`);

  return (
    <Card outlineColor={offer ? colors.success : undefined}>
      <Row gap={spacing.md}>
        <Art name={art} size={64} />
        <View style={styles.heading}>
          <ThemedText variant="captionStrong" color={colors.textMuted}>
            {`${name} · ${t(`priorities.${priority}.summary`)}`}
          </ThemedText>
          <ThemedText
            variant="heading"
            color={offer ? colors.success : colors.text}
          >
            {offer
              ? t('offers.terms', {
                  amount: formatPounds(offer.amount),
                  percent: offer.equityPercent,
                })
              : t('offers.declined')}
          </ThemedText>
        </View>
      </Row>
      <ThemedText>
        {t(`priorities.${priority}.${offer ? 'benefit' : 'advice'}`)}
      </ThemedText>
      <LabelledBar
        label={t('offers.interest', { minimum: MIN_OFFER_INTEREST })}
        valueText={String(interest)}
        fraction={interest / 100}
        color={offer ? colors.success : colors.warning}
      />
      <Row isWrapping gap={spacing.xs}>
        {FACTORS.filter(factor => points[factor] !== 0).map(factor => (
          <Tag
            key={factor}
            label={`${t(`offers.factors.${factor}`)} ${formatChange(points[factor])}`}
            color={points[factor] > 0 ? colors.lilac : colors.warning}
          />
        ))}
      </Row>
      {offer && (
        <Button
          isCompact
          variant="success"
          label={t('offers.consider', { name })}
          onPress={() => onConsider(offer)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
