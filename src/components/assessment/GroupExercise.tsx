import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useProfile } from '../../hooks/useProfile';
import { roomPalettes } from '../../theme/interviewPalette';
import { sizes } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Button } from '../common/Button';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { PopIn } from '../common/PopIn';
import { SpeechBubble } from '../common/SpeechBubble';
import { DeskScene } from '../interviews/DeskScene';
import { TimerBar } from '../interviews/TimerBar';
import { Screen } from '../layout/Screen';
import { type ExerciseProps, findChosenOption, setChoice } from './exercises';
import { StepOptions } from './StepOptions';

const REACTION_DELAY_MS = 500;

export function GroupExercise({
  scenario,
  submission,
  finishLabel,
  onChange,
  onFinish,
}: ExerciseProps): ReactElement {
  const { t } = useTranslation('interviews');
  const { avatar } = useProfile();
  const lastIndex = scenario.steps.length - 1;
  const [stepIndex, setStepIndex] = useState(
    Math.min(submission.choices.length, lastIndex),
  );
  const [optionId, setOptionId] = useState<string>();

  const step = scenario.steps[stepIndex];
  const spokenOption = findChosenOption(submission, step);
  const people = [
    ...new Map(
      scenario.steps.map(({ speaker }) => [speaker.name, speaker]),
    ).values(),
  ];
  const portrait = <Art name={step.speaker.art} size={sizes.art} />;
  const { accent, backdrop } = roomPalettes.group;
  useAnnouncement(spokenOption?.reaction ?? step.text);

  function startNextTurn() {
    setOptionId(undefined);
    setStepIndex(stepIndex + 1);
  }

  function renderAction() {
    if (!spokenOption) {
      return (
        <Button
          label={t('discussion.speak')}
          isDisabled={!optionId}
          onPress={() =>
            optionId &&
            onChange(
              setChoice(submission, {
                stepId: step.id,
                optionId,
                urgency: null,
              }),
            )
          }
        />
      );
    }
    return stepIndex === lastIndex ? (
      <Button label={finishLabel} onPress={onFinish} />
    ) : (
      <Button label={t('discussion.continue')} onPress={startNextTurn} />
    );
  }

  return (
    <Screen
      leading="close"
      backdrop={backdrop}
      headerCenter={
        <TimerBar durationSeconds={scenario.durationSeconds} color={accent} />
      }
      footer={renderAction()}
    >
      <DeskScene
        formatId="group"
        people={people}
        speakerName={step.speaker.name}
        height={144}
      />
      <PopIn key={step.id}>
        <SpeechBubble
          portrait={portrait}
          speakerName={step.speaker.name}
          text={step.text}
        />
      </PopIn>
      {spokenOption ? (
        <>
          <SpeechBubble
            portrait={<PlayerAvatar avatar={avatar} size={sizes.art} />}
            speakerName={t('discussion.you')}
            text={spokenOption.text}
          />
          {spokenOption.reaction !== null && (
            <PopIn delayMs={REACTION_DELAY_MS}>
              <SpeechBubble
                portrait={portrait}
                speakerName={step.speaker.name}
                text={spokenOption.reaction}
              />
            </PopIn>
          )}
        </>
      ) : (
        <StepOptions
          title={t('discussion.turn', {
            number: stepIndex + 1,
            total: scenario.steps.length,
          })}
          step={step}
          optionId={optionId}
          onSelect={setOptionId}
        />
      )}
    </Screen>
  );
}
