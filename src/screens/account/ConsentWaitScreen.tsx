import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type ApiError, toApiError } from '../../api/apiError';
import { useRequestConsentMutation } from '../../api/generated/profileApi';
import { ConsentScene } from '../../components/account/ConsentScene';
import { ParentEmailSheet } from '../../components/account/ParentEmailSheet';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Button } from '../../components/common/Button';
import { StepTrail, type TrailStep } from '../../components/common/StepTrail';
import { ThemedText } from '../../components/common/ThemedText';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { usePolling } from '../../hooks/usePolling';
import { useProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { refreshProfile } from '../../store/sessionThunks';
import { sizes } from '../../theme/tokens';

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

  const steps: TrailStep[] = [
    parentEmail
      ? {
          art: 'envelope',
          status: 'done',
          title: t('consent.steps.sent'),
          detail: parentEmail,
        }
      : {
          art: 'envelope',
          status: 'current',
          title: t('consent.steps.ask'),
          detail: t('consent.askMessage'),
        },
    {
      art: 'mobile_phone',
      status: parentEmail ? 'current' : 'later',
      title: t('consent.steps.agree'),
      detail: t('consent.steps.agreeDetail'),
    },
    {
      art: 'world_map',
      status: 'later',
      title: t('consent.steps.play'),
      detail: t('consent.steps.playDetail'),
    },
  ];

  return (
    <Screen
      backdrop="sky"
      leading="none"
      contentStyle={styles.content}
      footer={
        parentEmail ? (
          <Button
            label={t('consent.resend')}
            isLoading={isLoading}
            onPress={() => resendRequest(parentEmail)}
          />
        ) : (
          <Button
            label={t('consent.askTitle')}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <ConsentScene />
      <ThemedText role="heading" variant="title" align="center">
        {t(parentEmail ? 'consent.title' : 'consent.askTitle')}
      </ThemedText>
      <StepTrail steps={steps} />
      <Row isWrapping gap={0} style={styles.links}>
        {parentEmail && (
          <Button
            label={t('consent.change')}
            variant="link"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <SignOutButton variant="link" />
      </Row>
      <ParentEmailSheet
        initialEmail={parentEmail ?? ''}
        isOpen={isSheetOpen}
        onSend={sendRequest}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', maxWidth: sizes.maxDialogWidth },
  links: { justifyContent: 'center' },
});
