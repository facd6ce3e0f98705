import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../api/generated/moderationApi';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { DecisionButtons } from '../../components/moderation/DecisionButtons';
import { ItemDetails } from '../../components/moderation/ItemDetails';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

export function ModerationItemScreen({
  navigation,
  route,
}: ScreenProps<'ModerationItem'>): ReactElement {
  const { t } = useTranslation('moderation');
  const query = useLiveQuery(moderationApi.endpoints.getModerationItem, {
    itemId: route.params.itemId,
  });

  return (
    <Screen
      title={t('item.title')}
      backdrop="sky"
      footer={
        query.data && (
          <DecisionButtons item={query.data} onDecided={navigation.goBack} />
        )
      }
    >
      <QueryContent query={query} offlineMessage={t('offline')}>
        {item => <ItemDetails item={item} />}
      </QueryContent>
    </Screen>
  );
}
