import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import {
  type ChatMessageView,
  type ReactionKind,
  type ReportReason,
  useBlockPlayerMutation,
  useReportChatMessageMutation,
} from '../../api/generated/chatApi';
import { useSetChatReactionMutation } from '../../api/generated/chatPostingApi';
import { REPORT_REASONS } from '../../config/chat';
import type { MessageEvent } from '../../hooks/chat/chatEvents';
import { useProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { OptionCard } from '../common/OptionCard';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';
import { Sheet } from '../layout/Sheet';
import { ReactionPicker } from './ReactionPicker';

interface MessageSheetProps {
  message: ChatMessageView;
  onEvent: (event: MessageEvent) => void;
  onBlocked: () => void;
  onClose: () => void;
}

/** Reacts to a message, reports it or blocks its author. */
export function MessageSheet({
  message,
  onEvent,
  onBlocked,
  onClose,
}: MessageSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const showToast = useToast();
  const isOwn = message.author.id === useProfile().id;
  const [step, setStep] = useState<'actions' | 'report' | 'block'>('actions');
  const [reason, setReason] = useState<ReportReason>();
  const [setReaction, reactionRequest] = useSetChatReactionMutation();
  const [reportMessage, reportRequest] = useReportChatMessageMutation();
  const [blockPlayer, blockRequest] = useBlockPlayerMutation();
  const { error } = {
    actions: reactionRequest,
    report: reportRequest,
    block: blockRequest,
  }[step];
  const errorNotice = error && (
    <Notice tone="error" message={toApiError(error).message} />
  );
  const name = message.author.displayName;

  async function submitReaction(kind: ReactionKind | null): Promise<void> {
    const { data } = await setReaction({
      messageId: message.id,
      body: { kind },
    });
    if (data) {
      onEvent({ type: 'messageSaved', message: data });
      onClose();
    }
  }

  async function submitReport(): Promise<void> {
    if (
      reason &&
      !(await reportMessage({ messageId: message.id, body: { reason } })).error
    ) {
      onEvent({ type: 'messageRemoved', messageId: message.id });
      showToast('success', t('report.done'));
      onClose();
    }
  }

  async function submitBlock(): Promise<void> {
    if (!(await blockPlayer({ playerId: message.author.id })).error) {
      onBlocked();
      showToast('success', t('block.done', { name }));
      onClose();
    }
  }

  if (step === 'report') {
    const footer = (
      <>
        {errorNotice}
        <Button
          label={t('report.submit')}
          isDisabled={!reason}
          isLoading={reportRequest.isLoading}
          onPress={submitReport}
        />
      </>
    );
    return (
      <Sheet title={t('report.title')} isOpen onClose={onClose} footer={footer}>
        <ThemedText color={colors.textMuted}>
          {t('report.explanation', { name })}
        </ThemedText>
        {REPORT_REASONS.map(option => (
          <OptionCard
            key={option}
            label={t(`report.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Sheet>
    );
  }
  if (step === 'block') {
    return (
      <Sheet title={t('block.title', { name })} isOpen onClose={onClose}>
        <ThemedText color={colors.textMuted}>
          {t('block.explanation')}
        </ThemedText>
        {errorNotice}
        <Button
          label={t('block.submit')}
          variant="danger"
          isLoading={blockRequest.isLoading}
          onPress={submitBlock}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={isOwn ? t('message.ownTitle') : name}
      isOpen
      onClose={onClose}
    >
      <Card>
        <ThemedText>{message.text}</ThemedText>
      </Card>
      {message.state === 'visible' ? (
        <ReactionPicker value={message.ownReaction} onChange={submitReaction} />
      ) : (
        <Notice
          tone="warning"
          message={t(`message.${message.state}.explanation`)}
        />
      )}
      {errorNotice}
      {!isOwn && (
        <>
          <Button
            label={t('report.open')}
            icon={Flag}
            variant="secondary"
            onPress={() => setStep('report')}
          />
          <Button
            label={t('block.open')}
            icon={Ban}
            variant="secondary"
            onPress={() => setStep('block')}
          />
        </>
      )}
    </Sheet>
  );
}
