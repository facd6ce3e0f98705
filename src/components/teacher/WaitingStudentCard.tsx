import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toApiError } from '../../api/apiError';
import {
  useAssignStudentMutation,
  useRemoveStudentMutation,
  type WaitingStudent,
} from '../../api/generated/classesApi';
import { useToast } from '../../hooks/useToast';
import { colors, spacing } from '../../theme/tokens';
import { formatShortDate } from '../../utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { MoveStudentSheet } from './MoveStudentSheet';
import { RequestDialog } from './RequestDialog';

interface WaitingStudentCardProps {
  student: WaitingStudent;
  /** Absent for a student who has no class. */
  classId?: string;
}

export function WaitingStudentCard({
  student,
  classId,
}: WaitingStudentCardProps): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const showToast = useToast();
  const [assignStudent, { isLoading }] = useAssignStudentMutation();
  const [removeStudent] = useRemoveStudentMutation();
  const [openModal, setOpenModal] = useState<'move' | 'remove'>();
  const { id: studentId, name, signInName, confirmBy } = student;
  const joinedText = t('waiting.joined', {
    date: formatShortDate(student.joinedOn),
  });
  const mainLabel = t(classId ? 'waiting.confirm' : 'waiting.addToClass');

  async function acceptStudent(): Promise<void> {
    if (classId === undefined) {
      setOpenModal('move');
      return;
    }
    const { error } = await assignStudent({ studentId, body: { classId } });
    if (error) {
      showToast('error', toApiError(error).message);
    } else {
      showToast('success', t('waiting.confirmed', { name }));
    }
  }

  return (
    <Card style={styles.card}>
      <Row gap={spacing.md} style={styles.identity}>
        <PlayerAvatar avatar={student.avatar} />
        <View style={styles.fill}>
          <ThemedText variant="bodyStrong">{name}</ThemedText>
          <ThemedText variant="caption" color={colors.textMuted}>
            {name === signInName ? joinedText : `${signInName} · ${joinedText}`}
          </ThemedText>
          {confirmBy !== null && (
            <ThemedText variant="caption" color={colors.warning}>
              {student.isPaused
                ? t('waiting.paused')
                : t('waiting.confirmBy', { date: formatShortDate(confirmBy) })}
            </ThemedText>
          )}
        </View>
      </Row>
      <Row>
        <Button
          label={t('common:actions.remove')}
          accessibilityLabel={`${t('common:actions.remove')}: ${name}`}
          variant="secondary"
          isCompact
          onPress={() => setOpenModal('remove')}
        />
        <Button
          label={mainLabel}
          accessibilityLabel={`${mainLabel}: ${name}`}
          variant="success"
          isCompact
          isLoading={isLoading}
          style={styles.fill}
          onPress={acceptStudent}
        />
      </Row>
      {openModal === 'move' && (
        <MoveStudentSheet
          student={student}
          onClose={() => setOpenModal(undefined)}
        />
      )}
      <RequestDialog
        isDestructive
        isOpen={openModal === 'remove'}
        title={t('remove.title', { name })}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        sendRequest={() => removeStudent({ studentId })}
        onClose={() => setOpenModal(undefined)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md },
  identity: { flexGrow: 1 },
  fill: { flex: 1 },
});
