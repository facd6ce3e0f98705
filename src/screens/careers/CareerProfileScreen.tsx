import { type ReactElement, useCallback } from 'react';
import { careersApi } from '../../api/generated/careersApi';
import { CareerDetails } from '../../components/careers/CareerDetails';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { PinButton } from '../../components/pins/PinButton';
import { CareerTryIt } from '../../components/tasks/CareerTryIt';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useReadingTimer } from '../../hooks/useReadingTimer';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { exploreCareerWrite } from '../../store/writes/careersWrites';

export function CareerProfileScreen({
  route,
}: ScreenProps<'CareerProfile'>): ReactElement {
  const { careerId } = route.params;
  const query = useCachedQuery(careersApi.endpoints.getCareer, { careerId });
  const exploreCareer = useWrite(exploreCareerWrite);
  const career = query.data;

  useCelebrationPause();
  useReadingTimer(
    career?.isExplored === false,
    useCallback(() => exploreCareer({ careerId }), [careerId, exploreCareer]),
  );

  return (
    <Screen
      backdrop="careers"
      footer={career && <CareerTryIt careerId={career.id} />}
      headerRight={
        career && (
          <PinButton
            kind="career"
            refId={career.id}
            title={career.title}
            subtitle={career.sectorName}
            art={career.art}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[112, 150, 260]} />}
      >
        {data => <CareerDetails career={data} />}
      </QueryContent>
    </Screen>
  );
}
