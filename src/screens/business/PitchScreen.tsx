import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AskEditor } from '../../components/business/AskEditor';
import {
  BusinessGate,
  type BusinessStepProps,
} from '../../components/business/BusinessGate';
import { InvestorPanel } from '../../components/business/InvestorPanel';
import { InvestorQuestionCard } from '../../components/business/InvestorQuestionCard';
import { SlidePicker } from '../../components/business/SlidePicker';
import { Button } from '../../components/common/Button';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/layout/Screen';
import { getStage } from '../../games/business/business';
import {
  evaluatePitch,
  getInitialPitch,
  type InvestorQuestion,
  listQuestions,
  type Pitch,
  recordPitch,
  SLIDE_IDS,
  type SlideId,
} from '../../games/business/pitch';
import type { PitchAngle } from '../../games/business/types';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useDraft } from '../../hooks/useDraft';
import { useFeedback } from '../../hooks/useFeedback';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { ScreenProps } from '../../navigation/types';
import { colors } from '../../theme/tokens';

// The steps are the slides, then the ask, then one question from each investor.
const ASK_STEP_INDEX = SLIDE_IDS.length;

interface PitchDraft {
  stepIndex: number;
  pitch: Pitch | null;
  answers: (number | null)[];
}

const INITIAL_DRAFT: PitchDraft = { stepIndex: 0, pitch: null, answers: [] };

function PitchBuilder({
  business,
  saveBusiness,
  onPitched,
}: BusinessStepProps & { onPitched: () => void }): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const playFeedback = useFeedback();
  const [draft, setDraft, clearDraft] = useDraft(
    `business:${business.id}:pitch:${business.rounds.length}`,
    INITIAL_DRAFT,
  );
  const { stepIndex, answers } = draft;
  const pitch = draft.pitch ?? getInitialPitch(business);
  const questions = listQuestions(business);
  const stepCount = ASK_STEP_INDEX + 1 + questions.length;
  const slideId: SlideId | undefined = SLIDE_IDS[stepIndex];
  const questionIndex = stepIndex - ASK_STEP_INDEX - 1;
  const question: InvestorQuestion | undefined = questions[questionIndex];
  const isLastStep = stepIndex === stepCount - 1;
  const isStepComplete = slideId
    ? pitch.angles.length > stepIndex
    : answers.length > questionIndex;

  // Once the questions start, the pitch has been heard and cannot be changed.
  const goToPreviousStep =
    stepIndex > 0 && !question
      ? () => setDraft({ ...draft, stepIndex: stepIndex - 1 })
      : undefined;
  useHardwareBack(goToPreviousStep);

  function selectAngle(angle: PitchAngle) {
    const angles = [...pitch.angles];
    angles[stepIndex] = angle;
    setDraft({ ...draft, pitch: { ...pitch, angles } });
  }

  function answerQuestion(answer: number | null) {
    playFeedback(answer === question?.correctOption ? 'correct' : 'mistake');
    setDraft({ ...draft, answers: [...answers, answer] });
  }

  function finishPitch() {
    saveBusiness(
      recordPitch(business, evaluatePitch(business, pitch, answers)),
    );
    clearDraft();
    onPitched();
  }

  const nextLabel =
    stepIndex === ASK_STEP_INDEX
      ? t('pitch.deliver')
      : t('common:actions.next');
  return (
    <Screen
      key={stepIndex}
      backdrop="startup"
      leading={question ? 'close' : 'back'}
      onLeadingPress={goToPreviousStep}
      headerCenter={
        <ProgressBar
          fraction={(stepIndex + 1) / stepCount}
          label={t('pitch.progress')}
          color={colors.orange}
        />
      }
      footer={
        <Button
          label={isLastStep ? t('pitch.finish') : nextLabel}
          isDisabled={!isStepComplete}
          onPress={
            isLastStep
              ? finishPitch
              : () => setDraft({ ...draft, stepIndex: stepIndex + 1 })
          }
        />
      }
    >
      <InvestorPanel
        investorIds={questions.map(({ investorId }) => investorId)}
        speakerId={question?.investorId}
      />
      {slideId && (
        <SlidePicker
          business={business}
          slideId={slideId}
          angle={pitch.angles[stepIndex]}
          onSelect={selectAngle}
        />
      )}
      {stepIndex === ASK_STEP_INDEX && (
        <AskEditor
          business={business}
          pitch={pitch}
          onChange={changedPitch => setDraft({ ...draft, pitch: changedPitch })}
        />
      )}
      {question && (
        <InvestorQuestionCard
          question={question}
          answer={answers[questionIndex]}
          onAnswer={answerQuestion}
        />
      )}
    </Screen>
  );
}

export function PitchScreen({
  navigation,
}: ScreenProps<'Pitch'>): ReactElement {
  useCelebrationPause();
  return (
    <BusinessGate isReady={business => getStage(business) === 'pitch'}>
      {props => (
        <PitchBuilder
          {...props}
          onPitched={() => navigation.replace('InvestorOffers')}
        />
      )}
    </BusinessGate>
  );
}
