import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  ModerationAction,
  QueueLogEntry,
} from '../../api/generated/moderationApi';
import type { ArtName } from '../../theme/art.generated';
import { formatDateTime } from '../../utils/format';
import { ArtTile } from '../common/ArtTile';
import { RowCard } from '../common/RowCard';

const ACTION_ART: Record<ModerationAction, ArtName> = {
  approve: 'check_mark_button',
  hide: 'prohibited',
  restore: 'eyes',
  resolve: 'handshake',
  mute: 'bell_with_slash',
  unmute: 'bell',
  answer_question: 'speech_balloon',
  reject_question: 'wastebasket',
  close_chat: 'locked',
  open_chat: 'unlocked',
};

interface LogEntryRowProps {
  entry: QueueLogEntry;
  onPress?: () => void;
}

export function LogEntryRow({
  entry,
  onPress,
}: LogEntryRowProps): ReactElement {
  const { t } = useTranslation('moderation');
  const title = t(`log.actions.${entry.action}`, {
    student: entry.studentName ?? t('log.formerStudent'),
    time: entry.mutedUntil && formatDateTime(entry.mutedUntil),
  });
  return (
    <RowCard
      leading={<ArtTile name={ACTION_ART[entry.action]} size={44} />}
      title={title}
      subtitle={`${entry.staffName ?? t('log.formerStaff')} · ${formatDateTime(entry.createdAt)}`}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
});
