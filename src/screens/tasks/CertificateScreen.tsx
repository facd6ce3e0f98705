import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { CertificateEditor } from '../../components/tasks/CertificateEditor';
import { useProgramme } from '../../hooks/tasks/useProgramme';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';

export function CertificateScreen({
  navigation,
  route,
}: ScreenProps<'Certificate'>): ReactElement {
  const { t } = useTranslation('tasks');
  const { capture, share } = useServices();
  const showToast = useToast();
  const { query, programme, state } = useProgramme(route.params.programmeId);
  const [isSharing, setIsSharing] = useState(false);
  const certificateRef = useRef<View>(null);

  async function shareCertificate(): Promise<void> {
    setIsSharing(true);
    try {
      await share.shareImage({
        title: t('certificate.heading'),
        uri: await capture.captureView(certificateRef),
      });
    } catch {
      showToast('error', t('certificate.shareFailed'));
    } finally {
      setIsSharing(false);
    }
  }

  if (!programme || !state?.completedAt) {
    return (
      <Screen title={t('certificate.title')} backdrop="sky">
        <QueryContent
          query={query}
          skeleton={<Skeleton blockHeights={[420]} />}
        >
          {() => (
            <StateMessage
              art="sports_medal"
              title={t('certificate.unearnedTitle')}
              message={t('certificate.unearnedMessage')}
              action={{
                label: t('certificate.unearnedAction'),
                onPress: () => navigation.replace('WorkExperience'),
              }}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('certificate.title')}
      backdrop="sky"
      footer={
        <Button
          label={t('certificate.share')}
          icon={Share2}
          isLoading={isSharing}
          onPress={shareCertificate}
        />
      }
    >
      <CertificateEditor
        ref={certificateRef}
        programme={programme}
        completedAt={state.completedAt}
      />
    </Screen>
  );
}
