import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { ThemedText } from '../../components/common/ThemedText';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { AnswerComparison } from '../../components/interviews/AnswerComparison';
import { AwaitingFeedback } from '../../components/interviews/AwaitingFeedback';
import { FeedbackSummary } from '../../components/interviews/FeedbackSummary';
import { FindingCard } from '../../components/interviews/FindingCard';
import { SupportOffer } from '../../components/interviews/SupportOffer';
import { UnavailableMessage } from '../../components/interviews/UnavailableMessage';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import {
  useInterviewFormats,
  useInterviewHistory,
} from '../../hooks/interviews/useInterviewQueries';
import { useDraft } from '../../hooks/useDraft';
import { useQueuedWrites } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import {
  getAnswerDraftKey,
  submitAnswerWrite,
} from '../../store/writes/interviewsWrites';
import { roomPalettes } from '../../theme/interviewPalette';
import { getFollowingPrompt } from '../../utils/interviews/promptProgress';

export function InterviewFeedbackScreen({
  navigation,
  route,
}: ScreenProps<'InterviewFeedback'>): ReactElement {
  const { t } = useTranslation('interviews');
  const { attemptId } = route.params;
  const formatsQuery = useInterviewFormats();
  const historyQuery = useInterviewHistory();
  const queuedAnswer = useQueuedWrites(submitAnswerWrite).find(
    ({ body }) => body.id === attemptId,
  )?.body;
  const attempt = historyQuery.data?.items.find(({ id }) => id === attemptId);
  const answer = attempt ?? queuedAnswer;
  const format = formatsQuery.data?.items.find(
    ({ id }) => id === answer?.formatId,
  );
  const [draftText, setDraftText] = useDraft(
    answer ? getAnswerDraftKey(answer.formatId, answer.promptId) : '',
    '',
  );

  if (!answer || !format) {
    return (
      <Screen title={t('feedback.title')} backdrop="careers">
        <QueryContent query={formatsQuery}>
          {() => (
            <QueryContent query={historyQuery}>
              {() => <UnavailableMessage />}
            </QueryContent>
          )}
        </QueryContent>
      </Screen>
    );
  }

  const prompt = format.prompts.find(({ id }) => id === answer.promptId);
  const openPrompt = (promptId: string) =>
    navigation.replace('InterviewQuestion', { formatId: format.id, promptId });
  const improveAnswer = () => {
    setDraftText(draftText || answer.text);
    openPrompt(answer.promptId);
  };

  return (
    <Screen
      title={t('feedback.title')}
      backdrop={roomPalettes[format.id].backdrop}
      footer={
        <Row style={styles.actions}>
          {prompt && (
            <Button
              label={t('feedback.improve')}
              variant="secondary"
              onPress={improveAnswer}
              style={styles.action}
            />
          )}
          <Button
            label={t('feedback.next')}
            onPress={() =>
              openPrompt(getFollowingPrompt(format.prompts, answer.promptId).id)
            }
            style={styles.action}
          />
        </Row>
      }
    >
      {attempt?.isSupportOffered && <SupportOffer />}
      {attempt ? (
        <FeedbackSummary attempt={attempt} interviewer={format.interviewer} />
      ) : (
        <AwaitingFeedback />
      )}
      {prompt && <ThemedText variant="subheading">{prompt.text}</ThemedText>}
      {attempt?.feedback.findings.map(finding => (
        <FindingCard key={finding.label} finding={finding} />
      ))}
      <AnswerComparison text={answer.text} modelAnswer={prompt?.modelAnswer} />
      <Notice message={t('feedback.disclosure')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch' },
  action: { flex: 1 },
});
