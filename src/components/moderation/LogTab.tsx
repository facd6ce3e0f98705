import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  moderationApi,
  type QueueLogEntry,
} from '../../api/generated/moderationApi';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { StateMessage } from '../feedback/StateMessage';
import { LogEntryRow } from './LogEntryRow';
import { QUEUE_PAGE_SIZE, QueueList } from './QueueList';

export function LogTab(): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const [offset, setOffset] = useState(0);
  const query = useLiveQuery(moderationApi.endpoints.listModerationLogEntries, {
    offset,
    limit: QUEUE_PAGE_SIZE,
  });

  function renderEntry(entry: QueueLogEntry): ReactElement {
    const { itemId } = entry;
    const openItem = itemId
      ? () => navigation.navigate('ModerationItem', { itemId })
      : undefined;
    return <LogEntryRow entry={entry} onPress={openItem} />;
  }

  return (
    <QueueList
      query={query}
      offset={offset}
      onOffsetChange={setOffset}
      emptyState={
        <StateMessage
          art="clipboard"
          title={t('empty.log.title')}
          message={t('empty.log.message')}
        />
      }
      renderItem={renderEntry}
    />
  );
}
