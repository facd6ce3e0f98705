import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { employersApi } from '../../api/generated/employersApi';
import { StatPill } from '../../components/common/StatPill';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Grid } from '../../components/layout/Grid';
import { Screen } from '../../components/layout/Screen';
import { BoothCard } from '../../components/tasks/fair/BoothCard';
import { SectorFilter } from '../../components/tasks/SectorFilter';
import { useCachedQuery } from '../../hooks/useCachedQuery';

export function EmployerFairScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const query = useCachedQuery(employersApi.endpoints.listBooths, undefined);
  const [sectorId, setSectorId] = useState<string>();
  const booths = query.data?.items ?? [];
  const visitedCount = booths.filter(booth => booth.isVisited).length;

  return (
    <Screen
      title={t('fair.title')}
      backdrop="careers"
      headerRight={
        query.data && (
          <StatPill
            art="circus_tent"
            text={`${visitedCount}/${booths.length}`}
            accessibilityLabel={t('fair.visitedCount', {
              visitedCount,
              count: booths.length,
            })}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[170, 170, 170]} />}
      >
        {() => (
          <>
            <SectorFilter
              employers={booths}
              sectorId={sectorId}
              onChange={setSectorId}
            />
            <Grid columnCount={2}>
              {booths
                .filter(
                  booth =>
                    sectorId === undefined || booth.sectorId === sectorId,
                )
                .map(booth => (
                  <BoothCard key={booth.id} booth={booth} />
                ))}
            </Grid>
            <Notice message={t('fair.disclaimer')} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
