import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chatApi } from '../../api/generated/chatApi';
import { HelpLinesButton } from '../../components/chat/HelpLinesButton';
import { MuteNotice } from '../../components/chat/MuteNotice';
import { RoomCard } from '../../components/chat/RoomCard';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/RowCard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { FactList } from '../../components/safety/FactList';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

const CHAT_RULES = [
  { key: 'kind', art: 'handshake' },
  { key: 'private', art: 'locked' },
  { key: 'checked', art: 'shield' },
] as const;

export function ChatRoomsScreen({
  navigation,
}: ScreenProps<'ChatRooms'>): ReactElement {
  const { t } = useTranslation('chat');
  const query = useLiveQuery(chatApi.endpoints.getChatOverview, undefined);

  return (
    <Screen title={t('title')} backdrop="sky" headerRight={<HelpLinesButton />}>
      <QueryContent query={query} offlineMessage={t('offline')}>
        {({ rooms, schoolName, mutedUntil }) => (
          <>
            {mutedUntil && <MuteNotice mutedUntil={mutedUntil} />}
            {rooms.map(room => (
              <RoomCard
                key={room.id}
                room={room}
                onPress={() =>
                  navigation.navigate('ChatRoom', { roomId: room.id })
                }
              />
            ))}
            {rooms.some(room => room.status === 'awaiting_confirmation') && (
              <Button
                variant="link"
                label={t('rooms.howToConfirm')}
                onPress={() => navigation.navigate('JoinSchool')}
              />
            )}
            {schoolName === null && (
              <RowCard
                art="school"
                title={t('rooms.joinTitle')}
                subtitle={t('rooms.joinMessage')}
                onPress={() => navigation.navigate('JoinSchool')}
              />
            )}
            <Section title={t('rules.title')}>
              <FactList
                facts={CHAT_RULES.map(({ key, art }) => ({
                  art,
                  title: t(`rules.${key}.title`),
                  text: t(`rules.${key}.text`),
                }))}
              />
            </Section>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
