import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import {
  chatApi,
  type ChatPlayer,
  useUnblockPlayerMutation,
} from '../../api/generated/chatApi';
import { Button } from '../../components/common/Button';
import { PlayerAvatar } from '../../components/common/PlayerAvatar';
import { RowCard } from '../../components/common/RowCard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useToast } from '../../hooks/useToast';

const MAX_LISTED_COUNT = 300;

export function BlockedPlayersScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const showToast = useToast();
  const query = useLiveQuery(chatApi.endpoints.listBlockedPlayers, {
    limit: MAX_LISTED_COUNT,
  });
  const [unblockPlayer] = useUnblockPlayerMutation();

  async function submitUnblock({ id, displayName }: ChatPlayer): Promise<void> {
    const { error } = await unblockPlayer({ playerId: id });
    if (error) {
      showToast('error', toApiError(error).message);
    } else {
      showToast('success', t('blocked.unblocked', { name: displayName }));
    }
  }

  function renderPlayer({ item }: { item: ChatPlayer }): ReactElement {
    return (
      <RowCard
        title={item.displayName}
        leading={<PlayerAvatar avatar={item.avatar} />}
        trailing={
          <Button
            label={t('blocked.unblock')}
            accessibilityLabel={t('blocked.unblockPlayer', {
              name: item.displayName,
            })}
            variant="secondary"
            isCompact
            onPress={() => submitUnblock(item)}
          />
        }
      />
    );
  }

  return (
    <Screen title={t('blocked.title')} backdrop="sky" isScrollable={false}>
      <QueryContent query={query} offlineMessage={t('blocked.offline')}>
        {({ items }) =>
          items.length === 0 ? (
            <StateMessage
              art="handshake"
              title={t('blocked.emptyTitle')}
              message={t('blocked.emptyMessage')}
            />
          ) : (
            <VirtualList
              data={items}
              keyExtractor={player => player.id}
              renderItem={renderPlayer}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
