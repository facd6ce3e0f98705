import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_RESPONSE_STATUS, toApiError } from '../../api/apiError';
import {
  guideApi,
  type GuideConversation,
  useSendGuideMessageMutation,
} from '../../api/generated/guideApi';
import { HelpLinesButton } from '../../components/chat/HelpLinesButton';
import { MessageComposer } from '../../components/chat/MessageComposer';
import { IconButton } from '../../components/common/IconButton';
import { ThemedText } from '../../components/common/ThemedText';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { GuideTranscript } from '../../components/guide/GuideTranscript';
import { Screen } from '../../components/layout/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { colors } from '../../theme/tokens';

const LOW_REMAINING_COUNT = 10;

function GuideFootnote({
  conversation,
}: {
  conversation: GuideConversation;
}): ReactElement | null {
  const { t } = useTranslation('guide');
  const { remainingCount, usesModel } = conversation;
  const isRunningOut = remainingCount <= LOW_REMAINING_COUNT;
  if (!isRunningOut && !usesModel) {
    return null;
  }
  return (
    <ThemedText
      variant="caption"
      color={colors.textMuted}
      align="center"
      maxFontSizeMultiplier={1.3}
    >
      {isRunningOut
        ? t('chat.remaining', { count: remainingCount })
        : t('chat.modelNote')}
    </ThemedText>
  );
}

export function GuideScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const query = useLiveQuery(
    guideApi.endpoints.getGuideConversation,
    undefined,
  );
  const [sendGuideMessage, { data: exchange, error, isLoading }] =
    useSendGuideMessageMutation();
  const conversation = query.data;
  const apiError = error && toApiError(error);
  const isResting =
    apiError &&
    (apiError.status >= 500 || apiError.status === NO_RESPONSE_STATUS);
  useAnnouncement(exchange?.reply.text);

  async function sendText(text: string): Promise<boolean> {
    return (await sendGuideMessage({ body: { text } })).data !== undefined;
  }

  // The composer stays at the daily limit, because a message about distress is still answered.
  const footer = conversation && (
    <>
      {conversation.remainingCount === 0 ? (
        <Notice tone="warning" message={t('chat.limitReached')} />
      ) : (
        apiError && (
          <Notice
            tone="warning"
            message={isResting ? t('resting') : apiError.message}
          />
        )
      )}
      <MessageComposer
        draftKey="guide"
        placeholder={t('chat.placeholder')}
        maxLength={conversation.maxMessageLength}
        isSending={isLoading}
        onSend={sendText}
      />
      <GuideFootnote conversation={conversation} />
    </>
  );

  return (
    <Screen
      title={t('chat.title')}
      leading="none"
      backdrop="sky"
      isScrollable={false}
      footer={footer}
      headerRight={
        <>
          <HelpLinesButton />
          <IconButton
            icon={Bookmark}
            label={t('memory.title')}
            onPress={() => navigation.navigate('GuideMemory')}
          />
        </>
      }
    >
      <QueryContent query={query} offlineMessage={t('chat.offline')}>
        {data => (
          <GuideTranscript
            conversation={data}
            isWaiting={isLoading}
            onAsk={sendText}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
