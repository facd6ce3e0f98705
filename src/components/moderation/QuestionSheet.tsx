import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import {
  type QueueQuestion,
  useAnswerModerationQuestionMutation,
  useRejectModerationQuestionMutation,
} from '../../api/generated/moderationApi';
import { useDraft } from '../../hooks/useDraft';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { SpeechBubble } from '../common/SpeechBubble';
import { Notice } from '../feedback/Notice';
import { TextField } from '../forms/TextField';
import { Sheet } from '../layout/Sheet';

interface QuestionSheetProps {
  question: QueueQuestion;
  onClose: () => void;
}

export function QuestionSheet({
  question,
  onClose,
}: QuestionSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const questionId = question.id;
  const [text, setText, clearText] = useDraft(
    `question-answer:${questionId}`,
    '',
  );
  const [answerQuestion, answerRequest] = useAnswerModerationQuestionMutation();
  const [rejectQuestion, rejectRequest] = useRejectModerationQuestionMutation();
  const requestError = answerRequest.error ?? rejectRequest.error;
  const error = requestError && toApiError(requestError);

  async function finishRequest(
    request: Promise<{ error?: unknown }>,
    successMessage: string,
  ): Promise<void> {
    if (!(await request).error) {
      clearText();
      showToast('success', successMessage);
      onClose();
    }
  }

  const footer = (
    <>
      {error && !error.fields.text && (
        <Notice tone="error" message={error.message} />
      )}
      <Button
        label={t('question.answer')}
        isDisabled={text.trim() === ''}
        isLoading={answerRequest.isLoading}
        onPress={() =>
          finishRequest(
            answerQuestion({ questionId, body: { text } }),
            t('question.answered'),
          )
        }
      />
      <Button
        label={t('question.reject')}
        variant="link"
        isLoading={rejectRequest.isLoading}
        onPress={() =>
          finishRequest(rejectQuestion({ questionId }), t('question.rejected'))
        }
      />
    </>
  );

  return (
    <Sheet
      title={t('question.title', { employer: question.employerName })}
      isOpen
      onClose={onClose}
      footer={footer}
    >
      <SpeechBubble
        portrait={<PlayerAvatar avatar={question.author.avatar} />}
        speakerName={question.author.displayName}
        text={question.text}
      />
      <TextField
        label={t('question.label')}
        hint={t(
          question.reasons.length > 0
            ? 'question.privateHint'
            : 'question.publicHint',
        )}
        error={error?.fields.text}
        multiline
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
