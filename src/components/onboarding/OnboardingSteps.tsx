import type { ReactElement } from 'react';
import type {
  OnboardingChoices,
  Region,
} from '../../api/generated/onboardingApi';
import type { Avatar } from '../../api/generated/profileApi';
import { useDraft } from '../../hooks/useDraft';
import { useProfile } from '../../hooks/useProfile';
import { AvatarStep } from './AvatarStep';
import { GradesStep } from './GradesStep';
import { HouseReveal } from './HouseReveal';
import { QuizStep } from './QuizStep';
import { RegionStep } from './RegionStep';
import { SortingStep } from './SortingStep';

interface OnboardingDraft {
  step: 'avatar' | 'house' | 'region' | 'grades';
  answers: string[];
  avatar?: Avatar;
  houseId?: number;
  regionCode?: Region | '';
}

const INITIAL_DRAFT: OnboardingDraft = { step: 'avatar', answers: [] };

/** Draws the current step. The draft is stored on the device, so onboarding resumes after a restart. */
export function OnboardingSteps({
  choices,
}: {
  choices: OnboardingChoices;
}): ReactElement {
  const profile = useProfile();
  const [draft, setDraft, clearDraft] = useDraft('onboarding', INITIAL_DRAFT);
  const {
    step,
    answers,
    avatar = profile.avatar,
    houseId = profile.houseId,
    regionCode = profile.regionCode ?? '',
  } = draft;
  const updateDraft = (changes: Partial<OnboardingDraft>): void =>
    setDraft({ ...draft, ...changes });
  const undoAnswer = (): void =>
    updateDraft(
      answers.length > 0
        ? { answers: answers.slice(0, -1) }
        : { step: 'avatar' },
    );

  if (step === 'avatar') {
    return (
      <AvatarStep
        avatar={avatar}
        options={choices.avatarOptions}
        onChange={value => updateDraft({ avatar: value })}
        onNext={() => updateDraft({ step: 'house' })}
      />
    );
  }
  if (houseId === null) {
    return answers.length < choices.questions.length ? (
      <QuizStep
        questions={choices.questions}
        questionIndex={answers.length}
        onAnswer={optionId => updateDraft({ answers: [...answers, optionId] })}
        onBack={undoAnswer}
      />
    ) : (
      <SortingStep
        answers={answers}
        onSorted={value => updateDraft({ houseId: value })}
        onBack={undoAnswer}
      />
    );
  }
  if (step === 'house') {
    return (
      <HouseReveal
        houseId={houseId}
        onNext={() => updateDraft({ step: 'region' })}
      />
    );
  }
  if (step === 'region' || regionCode === '') {
    return (
      <RegionStep
        regions={choices.regions}
        regionCode={regionCode}
        onChange={value => updateDraft({ regionCode: value })}
        onNext={() => updateDraft({ step: 'grades' })}
      />
    );
  }
  return (
    <GradesStep
      choices={{ avatar, regionCode }}
      onCompleted={clearDraft}
      onBack={() => updateDraft({ step: 'region' })}
    />
  );
}
