import { FinishAnswerButton } from '../interviews/FinishAnswerButton';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { roomPalettes } from '../../theme/interviewPalette';
import { Art } from '../common/Art';
import { Button } from '../common/Button';
import { SpeechBubble } from '../common/SpeechBubble';
import { AnswerField } from '../interviews/AnswerField';
import { Screen } from '../layout/Screen';
import { type ExerciseProps, findChoice, setChoice } from './exercises';
import { PresentationStage } from './PresentationStage';
import { StepOptions } from './StepOptions';
import { SurveyCard } from './SurveyCard';

type Phase = 'slides' | 'talk' | 'question';

export function PresentationExercise({
  scenario,
  submission,
  replyDraft,
  maxReplyLength,
  finishLabel,
  onChange,
  onFinish,
}: ExerciseProps): ReactElement {
  const { t } = useTranslation('interviews');
  const [phase, setPhase] = useState<Phase>(
    replyDraft.getValue() === '' ? 'slides' : 'question',
  );
  const { backdrop } = roomPalettes.strengths;
  const survey = scenario.chart && <SurveyCard chart={scenario.chart} />;
  const slideTexts = scenario.steps.flatMap(
    step =>
      step.options.find(
        ({ id }) => id === findChoice(submission, step.id)?.optionId,
      )?.text ?? [],
  );

  const remainingCount = scenario.steps.length - slideTexts.length;

  if (phase === 'talk') {
    return (
      <PresentationStage
        scenario={scenario}
        slideTexts={slideTexts}
        onFinish={() => setPhase('question')}
      />
    );
  }

  if (phase === 'question') {
    const assessor = scenario.steps[0].speaker;
    return (
      <Screen
        leading="close"
        title={t('presentation.questionTitle')}
        backdrop={backdrop}
        footer={
          <FinishAnswerButton
            label={finishLabel}
            draft={replyDraft}
            onPress={onFinish}
          />
        }
      >
        <SpeechBubble
          portrait={<Art name={assessor.art} size={64} />}
          speakerName={assessor.name}
          text={scenario.question}
        />
        <AnswerField
          label={t('presentation.replyLabel')}
          placeholder={t('presentation.replyPlaceholder')}
          draft={replyDraft}
          maxLength={maxReplyLength}
        />
        {survey}
      </Screen>
    );
  }

  return (
    <Screen
      leading="close"
      title={t('presentation.slidesTitle')}
      backdrop={backdrop}
      footer={
        <Button
          label={
            remainingCount > 0
              ? t('presentation.remaining', { count: remainingCount })
              : t('presentation.present')
          }
          isDisabled={remainingCount > 0}
          onPress={() => setPhase('talk')}
        />
      }
    >
      {survey}
      {scenario.steps.map((step, index) => (
        <StepOptions
          key={step.id}
          title={`${index + 1}. ${step.text}`}
          step={step}
          optionId={findChoice(submission, step.id)?.optionId}
          onSelect={optionId =>
            onChange(
              setChoice(submission, {
                stepId: step.id,
                optionId,
                urgency: null,
              }),
            )
          }
        />
      ))}
    </Screen>
  );
}
