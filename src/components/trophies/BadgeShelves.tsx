import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trophy } from '../../api/generated/trophiesApi';
import { CabinetShelves } from './CabinetShelves';
import { ShelfBadge } from './ShelfBadge';

interface BadgeShelvesProps {
  title: string;
  badges: Trophy[];
  onSelect: (badge: Trophy) => void;
}

/** One compartment of badges, with the earned ones first. */
export function BadgeShelves({
  title,
  badges,
  onSelect,
}: BadgeShelvesProps): ReactElement {
  const { t } = useTranslation('dorm');
  const earnedBadges = badges.filter(badge => !badge.requirement);
  const lockedBadges = badges.filter(badge => badge.requirement);

  return (
    <CabinetShelves
      title={title}
      note={t('progress', {
        progress: earnedBadges.length,
        target: badges.length,
      })}
      itemsPerShelf={3}
    >
      {[...earnedBadges, ...lockedBadges].map(badge => (
        <ShelfBadge
          key={badge.id}
          badge={badge}
          onPress={() => onSelect(badge)}
        />
      ))}
    </CabinetShelves>
  );
}
