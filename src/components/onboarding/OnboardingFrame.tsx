import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { spacing } from '../../theme/tokens';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../layout/Screen';

interface OnboardingFrameProps {
  /** From 0 to 1. */
  progress: number;
  onBack?: () => void;
  footer?: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

export function OnboardingFrame({
  progress,
  onBack,
  footer,
  isScrollable,
  children,
}: OnboardingFrameProps): ReactElement {
  const { t } = useTranslation('onboarding');
  useHardwareBack(onBack);
  return (
    <Screen
      backdrop="sky"
      leading={onBack ? 'back' : 'none'}
      onLeadingPress={onBack}
      headerCenter={
        <ProgressBar
          fraction={progress}
          label={t('progress')}
          height={spacing.md}
        />
      }
      footer={footer}
      isScrollable={isScrollable}
    >
      {children}
    </Screen>
  );
}
