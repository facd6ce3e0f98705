import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { PopIn } from '../common/PopIn';
import { Notice } from '../feedback/Notice';

interface RoundVerdictProps {
  isSuccess: boolean;
  title?: string;
  message: string;
  onContinue: () => void;
}

/** The footer after a round: what happened, and the button that moves on. */
export function RoundVerdict({
  isSuccess,
  title,
  message,
  onContinue,
}: RoundVerdictProps): ReactElement {
  const { t } = useTranslation('arcade');
  return (
    <PopIn initialScale={0.95} style={styles.verdict}>
      <Notice
        tone={isSuccess ? 'success' : 'warning'}
        title={title}
        message={message}
      />
      <Button label={t('continue')} onPress={onContinue} />
    </PopIn>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: spacing.sm },
});
