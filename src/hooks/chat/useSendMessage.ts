import { useRef } from 'react';
import { type ApiError, toApiError } from '../../api/apiError';
import type { RoomId } from '../../api/generated/chatApi';
import {
  type SentChatMessage,
  useSendChatMessageMutation,
} from '../../api/generated/chatPostingApi';
import { useServices } from '../../services/ServicesContext';

export type MessageContent = { text: string } | { phraseId: string };

export interface MessageSender {
  /** Resolves to whether the server accepted the message. */
  sendMessage: (content: MessageContent) => Promise<boolean>;
  isSending: boolean;
  error: ApiError | undefined;
}

export function useSendMessage(
  roomId: RoomId,
  onSent: (sent: SentChatMessage) => void,
): MessageSender {
  const { ids } = useServices();
  const [postMessage, { isLoading, error }] = useSendChatMessageMutation();
  // Sending the same content again after a failure reuses the id, so that it posts only once.
  const lastAttempt = useRef<{ contentKey: string; clientId: string }>(null);

  async function sendMessage(content: MessageContent): Promise<boolean> {
    const contentKey = JSON.stringify(content);
    if (lastAttempt.current?.contentKey !== contentKey) {
      lastAttempt.current = { contentKey, clientId: ids.createUuid() };
    }
    const { clientId } = lastAttempt.current;
    const { data } = await postMessage({
      roomId,
      body: { ...content, clientId },
    });
    if (data) {
      lastAttempt.current = null;
      onSent(data);
    }
    return data !== undefined;
  }

  return {
    sendMessage,
    isSending: isLoading,
    error: error && toApiError(error),
  };
}
