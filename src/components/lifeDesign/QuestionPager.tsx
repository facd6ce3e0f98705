import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  LetterRequest,
  LifeDesignQuestion,
  LifeDesignQuestions,
} from '../../api/generated/lifeDesignApi';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import {
  LETTER_DRAFT_KEY,
  type LetterDraft,
} from '../../store/writes/lifeDesignWrites';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { FutureIsland } from './FutureIsland';
import { QuestionFields } from './QuestionFields';

interface NextButtonProps {
  control: Control<LetterDraft>;
  question: LifeDesignQuestion;
  isLast: boolean;
  onPress: () => void;
}

function NextButton({
  control,
  question,
  isLast,
  onPress,
}: NextButtonProps): ReactElement {
  const { t } = useTranslation(['lifeDesign', 'common']);
  const isAnswered = useWatch({
    control,
    name: `answers.${question.id}`,
    compute: answer =>
      Boolean(answer?.optionIds?.length || answer?.text?.trim()),
  });
  const isSkippable = question.options.length === 0;
  const nextLabel = t(
    isSkippable && !isAnswered ? 'questions.skip' : 'common:actions.next',
  );

  return (
    <Button
      label={isLast ? t('questions.send') : nextLabel}
      isDisabled={!isAnswered && !isSkippable}
      onPress={onPress}
      style={styles.next}
    />
  );
}

interface QuestionPagerProps extends LifeDesignQuestions {
  onComplete: (answers: LetterRequest['answers']) => void;
}

export function QuestionPager({
  questions,
  maxAnswerLength,
  onComplete,
}: QuestionPagerProps): ReactElement {
  const { t } = useTranslation(['lifeDesign', 'common']);
  const { form, clearDraft } = useDraftForm<LetterDraft>(LETTER_DRAFT_KEY, {
    questionIndex: 0,
    answers: {},
  });
  const { control } = form;
  const index = Math.min(
    useWatch({ control, name: 'questionIndex' }),
    questions.length - 1,
  );
  const question = questions[index];
  const isLast = index === questions.length - 1;
  const showPrevious =
    index > 0 ? () => form.setValue('questionIndex', index - 1) : undefined;
  useHardwareBack(showPrevious);
  useAnnouncement(question.prompt);

  function showNext(): void {
    if (isLast) {
      clearDraft();
      onComplete(form.getValues('answers'));
    } else {
      form.setValue('questionIndex', index + 1);
    }
  }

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
          <NextButton
            control={control}
            question={question}
            isLast={isLast}
            onPress={showNext}
          />
        </Row>
      }
    >
      <QuestionFields
        control={control}
        question={question}
        maxTextLength={maxAnswerLength}
      />
      <FutureIsland control={control} questions={questions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch' },
  next: { flex: 1 },
});
