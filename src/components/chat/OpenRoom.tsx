import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  ChatMessageView,
  ChatOverview,
  ChatRoomView,
} from '../../api/generated/chatApi';
import { useChatRoom } from '../../hooks/chat/useChatRoom';
import { useSendMessage } from '../../hooks/chat/useSendMessage';
import { usePolling } from '../../hooks/usePolling';
import { colors, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';
import { QueryContent } from '../feedback/QueryContent';
import { Sheet } from '../layout/Sheet';
import { HelpLines } from '../safety/HelpLines';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { MessageSheet } from './MessageSheet';
import { MuteNotice } from './MuteNotice';
import { PhrasePicker } from './PhrasePicker';

const MUTE_CHECK_INTERVAL_MS = 60_000;

interface OpenRoomProps {
  room: ChatRoomView;
  overview: ChatOverview;
  refetchOverview: () => void;
}

export function OpenRoom({
  room,
  overview,
  refetchOverview,
}: OpenRoomProps): ReactElement {
  const { t } = useTranslation('chat');
  const { history, socketStatus, applyEvent, loadEarlier } = useChatRoom(
    room.id,
    refetchOverview,
  );
  const [selectedMessage, setSelectedMessage] = useState<ChatMessageView>();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const { sendMessage, isSending, error } = useSendMessage(room.id, sent => {
    applyEvent({ type: 'messageSaved', message: sent.message });
    setIsHelpOpen(sent.showsHelpLines);
  });
  const { mutedUntil } = overview;
  usePolling(refetchOverview, {
    intervalMs: MUTE_CHECK_INTERVAL_MS,
    isSkipped: !mutedUntil,
  });

  const input = room.allowsFreeText ? (
    <MessageComposer
      draftKey={`chat:${room.id}`}
      maxLength={overview.maxMessageLength}
      isSending={isSending}
      onSend={text => sendMessage({ text })}
    />
  ) : (
    <PhrasePicker
      phrases={overview.phrases}
      isSending={isSending}
      onPick={phraseId => sendMessage({ phraseId })}
    />
  );

  return (
    <>
      <View style={styles.messages}>
        <QueryContent query={history}>
          {data => (
            <MessageList
              history={data}
              onLoadEarlier={loadEarlier}
              onSelect={setSelectedMessage}
            />
          )}
        </QueryContent>
      </View>
      <View style={styles.footer}>
        {socketStatus === 'reconnecting' && (
          <ThemedText
            role="status"
            variant="captionStrong"
            color={colors.warning}
            align="center"
          >
            {t('room.reconnecting')}
          </ThemedText>
        )}
        {error && !mutedUntil && (
          <Notice tone="error" message={error.message} />
        )}
        {mutedUntil ? <MuteNotice mutedUntil={mutedUntil} /> : input}
      </View>
      {selectedMessage && (
        <MessageSheet
          message={selectedMessage}
          onEvent={applyEvent}
          onBlocked={history.refetch}
          onClose={() => setSelectedMessage(undefined)}
        />
      )}
      <Sheet
        title={t('help.title')}
        isOpen={isHelpOpen}
        onClose={() => setIsHelpOpen(false)}
      >
        <ThemedText>{t('help.message')}</ThemedText>
        <HelpLines />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1, overflow: 'hidden', marginBottom: -spacing.sm },
  footer: { gap: spacing.sm, paddingBottom: spacing.sm },
});
