import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { trophiesApi, type Trophy } from '../../api/generated/trophiesApi';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { BadgeSheet } from '../../components/trophies/BadgeSheet';
import { CabinetShelves } from '../../components/trophies/CabinetShelves';
import { CabinetSummary } from '../../components/trophies/CabinetSummary';
import { CertificateShelves } from '../../components/trophies/CertificateShelves';
import { ShelfBadge } from '../../components/trophies/ShelfBadge';
import { DISTRICT_IDS } from '../../config/districts';
import { useCachedQuery } from '../../hooks/useCachedQuery';

/** `null` holds the badges that belong to no district. */
const COMPARTMENTS = [null, ...DISTRICT_IDS];

export function TrophyCabinetScreen(): ReactElement {
  const { t } = useTranslation(['dorm', 'world']);
  const query = useCachedQuery(
    trophiesApi.endpoints.getTrophyCabinet,
    undefined,
  );
  const [selectedBadge, setSelectedBadge] = useState<Trophy>();

  return (
    <Screen title={t('trophies.title')} backdrop="sky">
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[96, 180, 320]} />}
      >
        {({ badges, certificates }) => (
          <>
            <CabinetSummary badges={badges} onSelect={setSelectedBadge} />
            <CertificateShelves certificates={certificates} />
            {COMPARTMENTS.map(district => {
              const members = badges.filter(
                badge => badge.district === district,
              );
              const earnedBadges = members.filter(badge => !badge.requirement);
              const lockedBadges = members.filter(badge => badge.requirement);
              return (
                <CabinetShelves
                  key={district ?? 'general'}
                  title={
                    district
                      ? t(`world:districts.${district}.name`)
                      : t('trophies.general')
                  }
                  note={t('progress', {
                    progress: earnedBadges.length,
                    target: members.length,
                  })}
                  itemsPerShelf={3}
                >
                  {[...earnedBadges, ...lockedBadges].map(badge => (
                    <ShelfBadge
                      key={badge.id}
                      badge={badge}
                      onPress={() => setSelectedBadge(badge)}
                    />
                  ))}
                </CabinetShelves>
              );
            })}
          </>
        )}
      </QueryContent>
      {selectedBadge && (
        <BadgeSheet
          badge={selectedBadge}
          onClose={() => setSelectedBadge(undefined)}
        />
      )}
    </Screen>
  );
}
