import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ClassDetail,
  useDeleteClassMutation,
  useReplaceUnusedCardsMutation,
} from '../../api/generated/classesApi';
import { SettingsGroup } from '../settings/SettingsGroup';
import { SettingsLink } from '../settings/SettingsLink';
import { ClassNameSheet } from './ClassNameSheet';
import { RequestLink } from './RequestLink';

export function ManageTab({ detail }: { detail: ClassDetail }): ReactElement {
  const { t } = useTranslation('teacher');
  const navigation = useNavigation();
  const [replaceUnusedCards] = useReplaceUnusedCardsMutation();
  const [deleteClass] = useDeleteClassMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id: classId, name, unusedCardCount } = detail;

  return (
    <>
      <SettingsGroup title={t('manage.studentsTitle')}>
        <SettingsLink
          art="admission_tickets"
          label={t('code.show')}
          hint={t('manage.codeHint')}
          onPress={() => navigation.navigate('ClassCode', { classId })}
        />
        <SettingsLink
          art="clipboard"
          label={t('roster.title')}
          hint={t('manage.rosterHint')}
          onPress={() => navigation.navigate('RosterImport', { classId })}
        />
        {unusedCardCount > 0 && (
          <RequestLink
            art="printer"
            label={t('manage.cards')}
            hint={t('manage.cardsHint', { count: unusedCardCount })}
            title={t('manage.cardsTitle')}
            message={t('manage.cardsMessage')}
            confirmLabel={t('manage.cardsConfirm')}
            sendRequest={() => replaceUnusedCards({ classId })}
            onSuccess={signInCards =>
              navigation.navigate('SignInCards', { signInCards })
            }
          />
        )}
      </SettingsGroup>
      <SettingsGroup title={t('manage.classTitle')}>
        <SettingsLink
          art="pencil"
          label={t('manage.rename')}
          onPress={() => setIsRenaming(true)}
        />
        <RequestLink
          isDestructive
          art="wastebasket"
          label={t('manage.delete')}
          title={t('manage.deleteTitle', { name })}
          message={t('manage.deleteMessage')}
          confirmLabel={t('manage.deleteConfirm')}
          sendRequest={() => deleteClass({ classId })}
          onSuccess={() => navigation.goBack()}
        />
      </SettingsGroup>
      <ClassNameSheet
        schoolClass={detail}
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
