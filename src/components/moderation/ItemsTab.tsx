import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  moderationApi,
  type QueueStatus,
} from '../../api/generated/moderationApi';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { colors } from '../../theme/tokens';
import { formatDateTime } from '../../utils/format';
import { ThemedText } from '../common/ThemedText';
import { StateMessage } from '../feedback/StateMessage';
import { QueueCard } from './QueueCard';
import { QUEUE_PAGE_SIZE, QueueList } from './QueueList';
import { ReasonTags } from './ReasonTags';

export function ItemsTab({ status }: { status: QueueStatus }): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const [offset, setOffset] = useState(0);
  const query = useLiveQuery(moderationApi.endpoints.listModerationItems, {
    status,
    offset,
    limit: QUEUE_PAGE_SIZE,
  });

  return (
    <QueueList
      query={query}
      offset={offset}
      onOffsetChange={setOffset}
      emptyState={
        <StateMessage
          pose={status === 'open' ? 'cheer' : 'rest'}
          title={t(`empty.${status}.title`)}
          message={t(`empty.${status}.message`)}
        />
      }
      renderItem={item => (
        <QueueCard
          author={item.author}
          caption={`${t(`sources.${item.roomId ?? item.source}`)} · ${formatDateTime(item.createdAt)}`}
          text={item.text}
          isUrgent={item.isUrgent && status === 'open'}
          onPress={() =>
            navigation.navigate('ModerationItem', { itemId: item.id })
          }
        >
          <ReasonTags
            reasons={item.reasons}
            reports={item.reports}
            isUrgent={item.isUrgent}
          />
          {status === 'resolved' && item.messageState && (
            <ThemedText variant="caption" color={colors.textMuted}>
              {t(`states.${item.messageState}`)}
            </ThemedText>
          )}
        </QueueCard>
      )}
    />
  );
}
