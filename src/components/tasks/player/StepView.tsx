import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import type { Activity } from '../../../api/generated/activitiesApi';
import type { StepAnswer } from '../../../api/generated/activityProgressApi';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDraftStorage } from '../../../hooks/useDraftStorage';
import { useFeedback } from '../../../hooks/useFeedback';
import { useAppSelector } from '../../../store/hooks';
import {
  createSelection,
  isAnswerComplete,
  matchesSolution,
} from '../../../utils/tasks/stepAnswers';
import { Button } from '../../common/Button';
import { ProgressBar } from '../../common/ProgressBar';
import { ThemedText } from '../../common/ThemedText';
import { Screen } from '../../layout/Screen';
import { ACTIVITY_BACKDROPS } from './activityBackdrops';
import { OptionList } from './OptionList';
import { OrderList } from './OrderList';
import { SceneView } from './SceneView';
import { ShortAnswer } from './ShortAnswer';
import { SortBoard } from './SortBoard';
import { StepFeedback } from './StepFeedback';
import { StepPrompt } from './StepPrompt';

/** Long enough for the feedback to be laid out. */
const SCROLL_DELAY_MS = 80;

interface StepViewProps {
  activity: Activity;
  stepIndex: number;
  onContinue: (answer: StepAnswer) => void;
}

/** Holds the answer to one step. Give it a new `key` for each step. */
export function StepView({
  activity,
  stepIndex,
  onContinue,
}: StepViewProps): ReactElement {
  const { t } = useTranslation('tasks');
  const playFeedback = useFeedback();
  const scrollRef = useRef<ScrollView>(null);
  const step = activity.steps[stepIndex];
  const [selection, setSelection] = useState(() => createSelection(step));
  const draftKey = `step:${activity.id}:${stepIndex}`;
  const { readDraft, clearDraft } = useDraftStorage<string>(draftKey);
  // Selects a boolean, so that typing does not render the whole step.
  const isComplete = useAppSelector(state =>
    isAnswerComplete(step, {
      selection,
      text: String(state.drafts[draftKey] ?? ''),
    }),
  );
  const [isChecked, setIsChecked] = useState(false);
  const inputProps = { selection, isChecked, onSelect: setSelection };
  const hasFeedback = isChecked && 'solution' in step;
  const stepNumber = stepIndex + 1;
  useAnnouncement(step.type === 'scene' ? step.text : step.prompt);

  useEffect(() => {
    if (!hasFeedback) {
      return;
    }
    const timer = setTimeout(
      () => scrollRef.current?.scrollToEnd(),
      SCROLL_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [hasFeedback]);

  function revealFeedback(): void {
    Keyboard.dismiss();
    setIsChecked(true);
    if ('solution' in step) {
      playFeedback(
        matchesSolution(step.solution, selection) ? 'correct' : 'mistake',
      );
    }
  }

  function submitAnswer(): void {
    onContinue({ selection, text: readDraft() ?? '' });
    clearDraft();
  }

  const footer =
    isChecked || step.type === 'scene' ? (
      <Button
        label={t(
          stepNumber === activity.stepCount
            ? 'player.finish'
            : 'player.continue',
        )}
        onPress={submitAnswer}
      />
    ) : (
      <Button
        label={t(`player.check.${step.type}`)}
        isDisabled={!isComplete}
        onPress={revealFeedback}
      />
    );

  return (
    <Screen
      leading="close"
      backdrop={ACTIVITY_BACKDROPS[activity.kind]}
      scrollRef={scrollRef}
      footer={footer}
      headerCenter={
        <ProgressBar
          fraction={(isChecked ? stepNumber : stepIndex) / activity.stepCount}
          label={t('player.position', {
            number: stepNumber,
            count: activity.stepCount,
          })}
        />
      }
      headerRight={
        <ThemedText
          aria-hidden
          variant="subheading"
        >{`${stepNumber} / ${activity.stepCount}`}</ThemedText>
      }
    >
      {step.type === 'scene' ? (
        <SceneView activity={activity} text={step.text} />
      ) : (
        <StepPrompt activity={activity} step={step} />
      )}
      {(step.type === 'quiz' || step.type === 'choice') && (
        <OptionList step={step} {...inputProps} />
      )}
      {step.type === 'order' && <OrderList step={step} {...inputProps} />}
      {step.type === 'sort' && <SortBoard step={step} {...inputProps} />}
      {step.type === 'write' && (
        <ShortAnswer step={step} draftKey={draftKey} {...inputProps} />
      )}
      {hasFeedback && <StepFeedback step={step} selection={selection} />}
    </Screen>
  );
}
