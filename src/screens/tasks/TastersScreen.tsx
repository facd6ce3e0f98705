import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { activitiesApi } from '../../api/generated/activitiesApi';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { TasterCard } from '../../components/tasks/TasterCard';
import { useActivityStates } from '../../hooks/tasks/useActivityStates';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getTasterDays } from '../../utils/tasks/tasterDays';

export function TastersScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const query = useActivityStates(
    useCachedQuery(activitiesApi.endpoints.listTasters, undefined),
  );

  return (
    <Screen title={t('tasters.title')} backdrop="university">
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[130, 130, 130, 130]} />}
      >
        {({ content, states }) => (
          <>
            <GlimPrompt pose="point" text={t('tasters.introduction')} />
            {content.items.map(taster => (
              <TasterCard
                key={taster.id}
                taster={taster}
                days={getTasterDays(taster.days, states, Date.now())}
              />
            ))}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
