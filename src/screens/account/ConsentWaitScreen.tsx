import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ApiError, toApiError } from '../../api/apiError';
import { useRequestConsentMutation } from '../../api/generated/profileApi';
import { ParentEmailSheet } from '../../components/account/ParentEmailSheet';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ThemedText } from '../../components/common/ThemedText';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { usePolling } from '../../hooks/usePolling';
import { useProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { refreshProfile } from '../../store/sessionThunks';
import { colors } from '../../theme/tokens';

const POLL_INTERVAL_MS = 5000;

export function ConsentWaitScreen(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { parentEmail } = useProfile();
  const [requestConsent, { isLoading }] = useRequestConsentMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  usePolling(() => dispatch(refreshProfile()), {
    intervalMs: POLL_INTERVAL_MS,
  });

  async function sendRequest(recipient: string): Promise<ApiError | undefined> {
    const { error } = await requestConsent({
      body: { parentEmail: recipient },
    });
    if (error) {
      return toApiError(error);
    }
    await dispatch(refreshProfile());
    showToast('success', t('consent.resent'));
    return undefined;
  }

  async function resendRequest(recipient: string): Promise<void> {
    const error = await sendRequest(recipient);
    if (error) {
      showToast('error', error.message);
    }
  }

  return (
    <Screen
      backdrop="sky"
      leading="none"
      footer={
        <>
          {parentEmail && (
            <Button
              label={t('consent.resend')}
              isLoading={isLoading}
              onPress={() => resendRequest(parentEmail)}
            />
          )}
          <Button
            label={t(parentEmail ? 'consent.change' : 'consent.askTitle')}
            variant={parentEmail ? 'secondary' : 'primary'}
            onPress={() => setIsSheetOpen(true)}
          />
          <SignOutButton variant="link" />
        </>
      }
    >
      <StateMessage
        art="love_letter"
        title={t(parentEmail ? 'consent.title' : 'consent.askTitle')}
        message={t(parentEmail ? 'consent.message' : 'consent.askMessage')}
      />
      {parentEmail && (
        <Card>
          <ThemedText variant="caption" color={colors.textMuted} align="center">
            {t('consent.sentTo')}
          </ThemedText>
          <ThemedText variant="bodyStrong" align="center">
            {parentEmail}
          </ThemedText>
        </Card>
      )}
      <ParentEmailSheet
        initialEmail={parentEmail ?? ''}
        isOpen={isSheetOpen}
        onSend={sendRequest}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
