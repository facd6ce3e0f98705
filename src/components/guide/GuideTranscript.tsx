import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  GuideConversation,
  GuideMessageItem,
} from '../../api/generated/guideApi';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { Glim } from '../common/Glim';
import { SpeechBubble } from '../common/SpeechBubble';
import { Row } from '../layout/Row';
import { VirtualList } from '../layout/VirtualList';
import { GuideBubble } from './GuideBubble';
import { GuideIntroduction } from './GuideIntroduction';

interface GuideTranscriptProps {
  conversation: GuideConversation;
  isWaiting: boolean;
  onAsk: (text: string) => void;
}

export function GuideTranscript({
  conversation,
  isWaiting,
  onAsk,
}: GuideTranscriptProps): ReactElement {
  const { t } = useTranslation('guide');
  const listRef = useRef<FlashListRef<GuideMessageItem>>(null);
  const { items, usesModel, starterQuestions, remainingCount } = conversation;
  const lastMessage = items.at(-1);
  const questions =
    remainingCount > 0
      ? (lastMessage?.extras.followUps ?? starterQuestions)
      : [];
  const lastQuestionIndex = items.length - 2;

  // A long reply is read from its start, so the list stops at the question above it.
  useEffect(() => {
    if (lastQuestionIndex >= 0) {
      listRef.current?.scrollToIndex({
        index: lastQuestionIndex,
        animated: false,
      });
    }
  }, [lastMessage?.id, lastQuestionIndex]);

  return (
    <VirtualList
      ref={listRef}
      data={items}
      keyExtractor={message => String(message.id)}
      getItemType={message => message.role}
      renderItem={({ item }) => <GuideBubble message={item} />}
      ListHeaderComponent={<GuideIntroduction usesModel={usesModel} />}
      ListFooterComponent={
        <View style={styles.footer}>
          {isWaiting ? (
            <SpeechBubble
              portrait={<Glim pose="think" size={44} />}
              text={t('chat.thinking')}
            />
          ) : (
            <Row isWrapping style={styles.questions}>
              {questions.map(question => (
                <Chip
                  key={question}
                  label={question}
                  onPress={() => onAsk(question)}
                />
              ))}
            </Row>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
  questions: { justifyContent: 'flex-end' },
});
