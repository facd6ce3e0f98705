import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { roomPalettes } from '../../theme/interviewPalette';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../layout/Screen';
import { type ExerciseProps, findChosenOption, setChoice } from './exercises';
import { StageScene } from './StageScene';
import { StepOptions } from './StepOptions';
import { SurveyCard } from './SurveyCard';

type SlideBuilderProps = Pick<
  ExerciseProps,
  'scenario' | 'submission' | 'onChange' | 'onFinish'
>;

/** Builds the talk one slide at a time. Each choice appears on the projector's screen. */
export function SlideBuilder({
  scenario,
  submission,
  onChange,
  onFinish,
}: SlideBuilderProps): ReactElement {
  const { t } = useTranslation('interviews');
  const slideCount = scenario.steps.length;
  const [slideIndex, setSlideIndex] = useState(
    Math.min(submission.choices.length, slideCount - 1),
  );
  const step = scenario.steps[slideIndex];
  const option = findChosenOption(submission, step);
  const isLastSlide = slideIndex === slideCount - 1;
  const position = t('presentation.slide', {
    number: slideIndex + 1,
    total: slideCount,
  });
  const showPreviousSlide =
    slideIndex > 0 ? () => setSlideIndex(slideIndex - 1) : undefined;
  const { accent, backdrop } = roomPalettes.strengths;
  useHardwareBack(showPreviousSlide);
  useAnnouncement(step.text);

  return (
    <Screen
      key={slideIndex}
      leading={showPreviousSlide ? 'back' : 'close'}
      onLeadingPress={showPreviousSlide}
      backdrop={backdrop}
      headerCenter={
        <ProgressBar
          fraction={(slideIndex + 1) / slideCount}
          label={position}
          color={accent}
        />
      }
      footer={
        <Button
          label={t(
            isLastSlide ? 'presentation.present' : 'presentation.nextSlide',
          )}
          isDisabled={!option}
          onPress={isLastSlide ? onFinish : () => setSlideIndex(slideIndex + 1)}
        />
      }
    >
      <StageScene
        art={scenario.art}
        slideText={option?.text}
        slideNumber={slideIndex + 1}
        slideCount={slideCount}
      />
      <StepOptions
        title={t('presentation.slideQuestion', {
          number: slideIndex + 1,
          question: step.text,
        })}
        step={step}
        optionId={option?.id}
        onSelect={optionId =>
          onChange(
            setChoice(submission, { stepId: step.id, optionId, urgency: null }),
          )
        }
      />
      {scenario.chart && <SurveyCard chart={scenario.chart} />}
    </Screen>
  );
}
