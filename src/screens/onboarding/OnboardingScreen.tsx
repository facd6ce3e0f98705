import type { ReactElement } from 'react';
import { onboardingApi } from '../../api/generated/onboardingApi';
import { SignOutButton } from '../../components/account/SignOutButton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { OnboardingFrame } from '../../components/onboarding/OnboardingFrame';
import { OnboardingSteps } from '../../components/onboarding/OnboardingSteps';
import { useCachedQuery } from '../../hooks/useCachedQuery';

export function OnboardingScreen(): ReactElement {
  const query = useCachedQuery(
    onboardingApi.endpoints.getOnboarding,
    undefined,
  );
  if (query.data) {
    return <OnboardingSteps choices={query.data} />;
  }
  return (
    <OnboardingFrame progress={0} footer={<SignOutButton variant="link" />}>
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[180, 80, 160]} />}
      >
        {() => null}
      </QueryContent>
    </OnboardingFrame>
  );
}
