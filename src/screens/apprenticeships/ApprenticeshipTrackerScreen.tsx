import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { apprenticeshipTrackerApi } from '../../api/generated/apprenticeshipTrackerApi';
import { ApplicationCard } from '../../components/apprenticeships/ApplicationCard';
import { TrackerOverview } from '../../components/apprenticeships/TrackerOverview';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';

export function ApprenticeshipTrackerScreen({
  navigation,
}: ScreenProps<'ApprenticeshipTracker'>): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const query = useCachedQuery(
    apprenticeshipTrackerApi.endpoints.listApprenticeshipApplications,
    undefined,
  );

  return (
    <Screen
      title={t('tracker.title')}
      backdrop="careers"
      isScrollable={false}
      footer={
        query.data && (
          <Button
            icon={Plus}
            label={t('tracker.add')}
            onPress={() => navigation.navigate('ApprenticeshipApplication', {})}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ items }) => (
          <VirtualList
            data={items}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={<TrackerOverview applications={items} />}
            renderItem={({ item }) => (
              <ApplicationCard
                application={item}
                onPress={() =>
                  navigation.navigate('ApprenticeshipApplication', {
                    applicationId: item.id,
                  })
                }
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
