import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
} from 'react-native';
import type { ChatHistory, ChatMessageView } from '../../api/generated/chatApi';
import { useProfile } from '../../hooks/useProfile';
import { colors, spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/format';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { StateMessage } from '../feedback/StateMessage';
import { VirtualList } from '../layout/VirtualList';
import { MessageBubble } from './MessageBubble';

const END_TOLERANCE = 80;
const FOLLOW_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

interface MessageListProps {
  history: ChatHistory;
  onLoadEarlier: () => void;
  onSelect: (message: ChatMessageView) => void;
}

export function MessageList({
  history,
  onLoadEarlier,
  onSelect,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const profile = useProfile();
  const list = useRef<FlashListRef<ChatMessageView>>(null);
  const isAtEnd = useRef(true);
  const messages = history.items;
  const newest = messages[messages.length - 1];
  const ownNewestId = newest?.author.id === profile.id ? newest.id : undefined;
  const today = formatDate(new Date().toISOString());

  useEffect(() => {
    if (ownNewestId !== undefined) {
      list.current?.scrollToEnd();
    }
  }, [ownNewestId]);

  function trackScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    isAtEnd.current =
      contentSize.height - contentOffset.y - layoutMeasurement.height <
      END_TOLERANCE;
  }

  /** The list shrinks when the keyboard opens, which would cover the newest messages. */
  function restoreEndPosition(): void {
    if (isAtEnd.current) {
      list.current?.scrollToEnd({ animated: false });
    }
  }

  if (messages.length === 0) {
    return (
      <StateMessage
        pose="hello"
        title={t('room.emptyTitle')}
        message={t('room.emptyMessage')}
      />
    );
  }
  return (
    <VirtualList
      ref={list}
      onScroll={trackScroll}
      onLayout={restoreEndPosition}
      data={messages}
      keyExtractor={message => String(message.id)}
      maintainVisibleContentPosition={FOLLOW_NEWEST}
      ListHeaderComponent={
        history.hasEarlier ? (
          <Button
            variant="link"
            label={t('room.loadEarlier')}
            onPress={onLoadEarlier}
          />
        ) : null
      }
      renderItem={({ item, index }) => {
        const day = formatDate(item.createdAt);
        const previous = messages[index - 1];
        return (
          <>
            {(!previous || formatDate(previous.createdAt) !== day) && (
              <ThemedText
                variant="captionStrong"
                color={colors.textMuted}
                align="center"
                style={styles.day}
              >
                {day === today ? t('room.today') : day}
              </ThemedText>
            )}
            <MessageBubble
              message={item}
              isOwn={item.author.id === profile.id}
              onPress={() => onSelect(item)}
            />
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  day: { marginBottom: spacing.md },
});
