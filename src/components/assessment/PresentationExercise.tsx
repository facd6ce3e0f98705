import { SlideBuilder } from './SlideBuilder';
import { FinishAnswerButton } from '../interviews/FinishAnswerButton';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { roomPalettes } from '../../theme/interviewPalette';
import { Art } from '../common/Art';
import { Footnote } from '../common/Footnote';
import { SpeechBubble } from '../common/SpeechBubble';
import { AnswerField } from '../interviews/AnswerField';
import { Screen } from '../layout/Screen';
import { type ExerciseProps, findChosenOption } from './exercises';
import { PresentationStage } from './PresentationStage';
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
    replyDraft.readDraft() === '' ? 'slides' : 'question',
  );
  const { backdrop } = roomPalettes.strengths;

  if (phase === 'talk') {
    return (
      <PresentationStage
        scenario={scenario}
        slideTexts={scenario.steps.flatMap(
          step => findChosenOption(submission, step)?.text ?? [],
        )}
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
        <Footnote>{t('presentation.replyPrivacy')}</Footnote>
        {scenario.chart && <SurveyCard chart={scenario.chart} />}
      </Screen>
    );
  }

  return (
    <SlideBuilder
      scenario={scenario}
      submission={submission}
      onChange={onChange}
      onFinish={() => setPhase('talk')}
    />
  );
}
