import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getPosition,
  getUnitMargin,
  sumReports,
} from '../../games/business/business';
import { IDEAS } from '../../games/business/ideas';
import { PITCH_ANGLES, type SlideId } from '../../games/business/pitch';
import type { Business, PitchAngle } from '../../games/business/types';
import { createRandom, deriveSeed, shuffleItems } from '../../games/random';
import { formatSignedPounds } from '../../utils/business/formatBusiness';
import { formatNumber, formatPounds } from '../../utils/format';
import { OptionCard } from '../common/OptionCard';
import { Section } from '../layout/Section';

interface SlidePickerProps {
  business: Business;
  slideId: SlideId;
  angle: PitchAngle | undefined;
  onSelect: (angle: PitchAngle) => void;
}

export function SlidePicker({
  business,
  slideId,
  angle,
  onSelect,
}: SlidePickerProps): ReactElement {
  const { t } = useTranslation('business');
  const idea = IDEAS[business.ideaId];
  const round = business.months.length === 0 ? 'launch' : 'expansion';
  const figures = {
    name: business.name,
    product: t(`ideas.${business.ideaId}.product`),
    problem: t(`ideas.${business.ideaId}.problem`),
    margin: formatPounds(getUnitMargin(business)),
    price: formatPounds(idea.typicalPrice),
    marketSize: formatNumber(idea.marketSize),
    brandScore: business.brandScore,
    profit: formatSignedPounds(sumReports(business.months, 'profit')),
    firstHalfSales: formatNumber(
      sumReports(business.months.slice(0, 6), 'soldCount'),
    ),
    secondHalfSales: formatNumber(
      sumReports(business.months.slice(-6), 'soldCount'),
    ),
    reputation: getPosition(business).reputation,
  };
  const angles = shuffleItems(
    createRandom(deriveSeed(business.seed, round, slideId)),
    PITCH_ANGLES,
  );

  return (
    <Section title={t(`pitch.slideTitles.${slideId}`)}>
      {angles.map(option => (
        <OptionCard
          key={option}
          label={t(`pitch.slides.${round}.${slideId}.${option}`, figures)}
          isSelected={option === angle}
          onPress={() => onSelect(option)}
        />
      ))}
    </Section>
  );
}
