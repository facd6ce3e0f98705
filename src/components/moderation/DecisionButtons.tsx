import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toApiError } from '../../api/apiError';
import {
  type QueueDecision,
  type QueueItemDetail,
  useDecideModerationItemMutation,
} from '../../api/generated/moderationApi';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { Row } from '../layout/Row';

const VARIANTS = {
  approve: 'success',
  restore: 'success',
  hide: 'danger',
  resolve: 'primary',
} as const;
/** For an urgent item, the prominent choice is the one that keeps it out of the room. */
const URGENT_VARIANTS = {
  approve: 'secondary',
  restore: 'secondary',
  hide: 'primary',
  resolve: 'primary',
} as const;

interface DecisionButtonsProps {
  item: QueueItemDetail;
  onDecided: () => void;
}

export function DecisionButtons({
  item,
  onDecided,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const [decideItem, { isLoading, originalArgs }] =
    useDecideModerationItemMutation();
  const [unconfirmedDecision, setUnconfirmedDecision] =
    useState<QueueDecision>();

  async function submitDecision(decision: QueueDecision): Promise<void> {
    setUnconfirmedDecision(undefined);
    const { error } = await decideItem({ itemId: item.id, body: { decision } });
    if (error) {
      showToast('error', toApiError(error).message);
    } else {
      showToast('success', t(`decisions.${decision}.done`));
      onDecided();
    }
  }

  function chooseDecision(decision: QueueDecision): void {
    const isSharing = decision === 'approve' || decision === 'restore';
    if (item.isUrgent && isSharing) {
      setUnconfirmedDecision(decision);
    } else {
      submitDecision(decision);
    }
  }

  function getLabel(decision: QueueDecision): string {
    const isKeepingHidden =
      decision === 'hide' &&
      item.messageState !== 'visible' &&
      (item.isUrgent || item.messageState === 'hidden');
    return isKeepingHidden
      ? t('decisions.keepHidden')
      : t(`decisions.${decision}.label`);
  }

  return (
    <Row style={styles.row}>
      {item.decisions.map(decision => (
        <Button
          key={decision}
          label={getLabel(decision)}
          variant={(item.isUrgent ? URGENT_VARIANTS : VARIANTS)[decision]}
          isLoading={isLoading && originalArgs?.body.decision === decision}
          isDisabled={isLoading}
          onPress={() => chooseDecision(decision)}
          style={styles.button}
        />
      ))}
      <ConfirmDialog
        isOpen={unconfirmedDecision !== undefined}
        title={t('decisions.confirmTitle')}
        message={t('decisions.confirmMessage')}
        confirmLabel={t('decisions.confirm')}
        isDestructive
        onConfirm={() =>
          unconfirmedDecision && submitDecision(unconfirmedDecision)
        }
        onCancel={() => setUnconfirmedDecision(undefined)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flexGrow: 1, flexShrink: 1 },
});
