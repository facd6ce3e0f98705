import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StudentRecord,
  useExportStudentRecordMutation,
  useRemoveStudentMutation,
  useResetStudentPasswordMutation,
} from '../../api/generated/classesApi';
import { SettingsGroup } from '../settings/SettingsGroup';
import { SettingsLink } from '../settings/SettingsLink';
import { ExportRecordLink } from './ExportRecordLink';
import { MoveStudentSheet } from './MoveStudentSheet';
import { RequestLink } from './RequestLink';
import { StudentNameSheet } from './StudentNameSheet';

export function StudentActions({
  student,
}: {
  student: StudentRecord;
}): ReactElement {
  const { t } = useTranslation('teacher');
  const navigation = useNavigation();
  const [exportRecord] = useExportStudentRecordMutation();
  const [resetPassword] = useResetStudentPasswordMutation();
  const [removeStudent] = useRemoveStudentMutation();
  const [openSheet, setOpenSheet] = useState<'name' | 'move'>();
  const { id: studentId, name } = student;

  return (
    <>
      <SettingsGroup title={t('record.actionsTitle')}>
        <ExportRecordLink requestFile={() => exportRecord({ studentId })} />
        {student.canResetPassword && (
          <RequestLink
            art="key"
            label={t('reset.label')}
            title={t('reset.title', { name })}
            message={t('reset.message')}
            confirmLabel={t('reset.confirm')}
            sendRequest={() => resetPassword({ studentId })}
            onSuccess={signInCards =>
              navigation.navigate('SignInCards', { signInCards })
            }
          />
        )}
        <SettingsLink
          art="pencil"
          label={t('record.rename')}
          onPress={() => setOpenSheet('name')}
        />
        <SettingsLink
          art="backpack"
          label={t('move.label')}
          onPress={() => setOpenSheet('move')}
        />
        <RequestLink
          isDestructive
          art="door"
          label={t('remove.label')}
          title={t('remove.title', { name })}
          message={t('remove.message')}
          confirmLabel={t('remove.confirm')}
          sendRequest={() => removeStudent({ studentId })}
          onSuccess={() => navigation.goBack()}
        />
      </SettingsGroup>
      <StudentNameSheet
        student={student}
        isOpen={openSheet === 'name'}
        onClose={() => setOpenSheet(undefined)}
      />
      {openSheet === 'move' && (
        <MoveStudentSheet
          student={student}
          currentClassId={student.classId}
          onClose={() => setOpenSheet(undefined)}
          onReleased={() => navigation.goBack()}
        />
      )}
    </>
  );
}
