import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  LetterRequest,
  LifeDesignQuestions,
} from '../../api/generated/lifeDesignApi';
import { useLetterDraft } from '../../hooks/lifeDesign/useLetterDraft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { QuestionFields } from './QuestionFields';

interface QuestionPagerProps extends LifeDesignQuestions {
  onComplete: (answers: LetterRequest['answers']) => void;
}

export function QuestionPager({
  questions,
  maxAnswerLength,
  onComplete,
}: QuestionPagerProps): ReactElement {
  const { t } = useTranslation(['lifeDesign', 'common']);
  const [draft, setDraft, clearDraft] = useLetterDraft();
  const { answers } = draft;
  const index = Math.min(draft.questionIndex, questions.length - 1);
  const question = questions[index];
  const answer = answers[question.id] ?? {};
  const isAnswered = Boolean(answer.optionIds?.length || answer.text?.trim());
  const isSkippable = question.options.length === 0;
  const isLast = index === questions.length - 1;

  const showPrevious =
    index > 0
      ? () => setDraft({ answers, questionIndex: index - 1 })
      : undefined;
  useHardwareBack(showPrevious);
  useAnnouncement(question.prompt);

  function showNext(): void {
    if (isLast) {
      clearDraft();
      onComplete(answers);
    } else {
      setDraft({ answers, questionIndex: index + 1 });
    }
  }

  const nextLabel = t(
    isSkippable && !isAnswered ? 'questions.skip' : 'common:actions.next',
  );
  return (
    <Screen
      key={question.id}
      backdrop="sky"
      leading="close"
      headerCenter={
        <ProgressBar
          fraction={(index + 1) / questions.length}
          label={t('questions.progress', {
            number: index + 1,
            total: questions.length,
          })}
          color={colors.green}
        />
      }
      footer={
        <Row style={styles.actions}>
          {showPrevious && (
            <Button
              variant="secondary"
              label={t('common:actions.back')}
              onPress={showPrevious}
            />
          )}
          <Button
            label={isLast ? t('questions.send') : nextLabel}
            isDisabled={!isAnswered && !isSkippable}
            onPress={showNext}
            style={styles.next}
          />
        </Row>
      }
    >
      <QuestionFields
        question={question}
        answer={answer}
        maxTextLength={maxAnswerLength}
        onChange={nextAnswer =>
          setDraft({
            ...draft,
            answers: { ...answers, [question.id]: nextAnswer },
          })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch' },
  next: { flex: 1 },
});
