import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trophy } from '../../api/generated/trophiesApi';
import { sizes } from '../../theme/tokens';
import { RowCard } from '../common/RowCard';
import { Section } from '../layout/Section';
import { Medal } from './Medal';
import { RequirementProgress } from './RequirementProgress';

function getProgressFraction({ requirement }: Trophy): number {
  return requirement ? requirement.progress / requirement.target : 1;
}

interface CabinetSummaryProps {
  badges: Trophy[];
  onSelect: (badge: Trophy) => void;
}

/** The number of earned badges, and the locked badge that is closest to being earned. */
export function CabinetSummary({
  badges,
  onSelect,
}: CabinetSummaryProps): ReactElement {
  const { t } = useTranslation('dorm');
  const lockedBadges = badges
    .filter(badge => badge.requirement)
    .sort(
      (left, right) => getProgressFraction(right) - getProgressFraction(left),
    );
  const nextBadge = lockedBadges.at(0);

  return (
    <Section
      title={t(nextBadge ? 'trophies.closest' : 'trophies.complete')}
      note={t('trophies.badgeCount', {
        earned: badges.length - lockedBadges.length,
        total: badges.length,
      })}
    >
      {nextBadge?.requirement && (
        <RowCard
          leading={<Medal badge={nextBadge} size={sizes.control} />}
          title={nextBadge.name}
          subtitle={nextBadge.description}
          onPress={() => onSelect(nextBadge)}
        >
          <RequirementProgress requirement={nextBadge.requirement} />
        </RowCard>
      )}
    </Section>
  );
}
