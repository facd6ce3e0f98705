import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { apprenticeshipsApi } from '../../api/generated/apprenticeshipsApi';
import { apprenticeshipTrackerApi } from '../../api/generated/apprenticeshipTrackerApi';
import { StandardDetails } from '../../components/apprenticeships/StandardDetails';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useReadingTimer } from '../../hooks/useReadingTimer';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { exploreApprenticeshipWrite } from '../../store/writes/apprenticeshipsWrites';

export function ApprenticeshipDetailScreen({
  navigation,
  route,
}: ScreenProps<'ApprenticeshipDetail'>): ReactElement {
  const { reference } = route.params;
  const { t } = useTranslation('apprenticeships');
  const query = useCachedQuery(apprenticeshipsApi.endpoints.getApprenticeship, {
    reference,
  });
  // Stores the tracker, so that an application can be added offline.
  useCachedQuery(
    apprenticeshipTrackerApi.endpoints.listApprenticeshipApplications,
    undefined,
  );
  const exploreApprenticeship = useWrite(exploreApprenticeshipWrite);
  const standard = query.data;

  const markExplored = useCallback(
    () => exploreApprenticeship({ reference }),
    [exploreApprenticeship, reference],
  );
  useReadingTimer(standard?.isExplored === false, markExplored);

  return (
    <Screen
      backdrop="careers"
      footer={
        standard && (
          <Button
            label={t('detail.track')}
            onPress={() =>
              navigation.navigate('ApprenticeshipApplication', {
                standard: { reference, title: standard.title },
              })
            }
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[96, 180, 110]} />}
      >
        {data => <StandardDetails standard={data} />}
      </QueryContent>
    </Screen>
  );
}
