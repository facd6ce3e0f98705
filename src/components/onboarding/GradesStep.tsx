import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { gradesApi } from '../../api/generated/gradesApi';
import {
  type OnboardingRequest,
  useCompleteOnboardingMutation,
} from '../../api/generated/onboardingApi';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppDispatch } from '../../store/hooks';
import { profileUpdated } from '../../store/sessionSlice';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';
import { GradesEditor } from '../grades/GradesEditor';
import { OnboardingFrame } from './OnboardingFrame';

interface GradesStepProps {
  choices: OnboardingRequest;
  onCompleted: () => void;
  onBack: () => void;
}

/** The last step: optional grades, then the request that completes onboarding. */
export function GradesStep({
  choices,
  onCompleted,
  onBack,
}: GradesStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const dispatch = useAppDispatch();
  const hasGrades = Boolean(
    useCachedQuery(gradesApi.endpoints.getGrades, undefined).data?.grades
      .length,
  );
  const [completeOnboarding, { error, isLoading }] =
    useCompleteOnboardingMutation();

  async function submitChoices(): Promise<void> {
    const { data } = await completeOnboarding({ body: choices });
    if (data) {
      dispatch(profileUpdated(data));
      onCompleted();
    }
  }

  return (
    <OnboardingFrame
      progress={0.94}
      onBack={onBack}
      footer={
        <>
          {error && <Notice tone="error" message={toApiError(error).message} />}
          <Button
            label={t(hasGrades ? 'grades.finish' : 'grades.skip')}
            variant={hasGrades ? 'primary' : 'secondary'}
            isLoading={isLoading}
            onPress={submitChoices}
          />
        </>
      }
    >
      <ThemedText role="heading" variant="title" align="center">
        {t('grades.title')}
      </ThemedText>
      <ThemedText align="center">{t('grades.message')}</ThemedText>
      <GradesEditor />
    </OnboardingFrame>
  );
}
