import { usePolling } from '../../hooks/usePolling';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { classQuestsApi } from '../../api/generated/classQuestsApi';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { RowCard } from '../common/RowCard';
import { QueryContent } from '../feedback/QueryContent';
import { StateMessage } from '../feedback/StateMessage';
import { QuestProgressBar } from './QuestProgressBar';

export function QuestsTab({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation('teacher');
  const navigation = useNavigation();
  const query = useLiveQuery(classQuestsApi.endpoints.listClassQuests, {
    classId,
  });
  usePolling(query.refetch);
  return (
    <QueryContent query={query} offlineMessage={t('offline')}>
      {({ items }) =>
        items.length === 0 ? (
          <StateMessage
            art="bullseye"
            title={t('quests.emptyTitle')}
            message={t('quests.emptyMessage')}
          />
        ) : (
          items.map(quest => (
            <RowCard
              key={quest.id}
              art={quest.art}
              title={quest.title}
              onPress={() =>
                navigation.navigate('ClassQuest', {
                  classId,
                  questId: quest.id,
                })
              }
            >
              <QuestProgressBar quest={quest} />
            </RowCard>
          ))
        )
      }
    </QueryContent>
  );
}
