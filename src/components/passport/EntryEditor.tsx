import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ExperienceInput,
  Passport,
  PassportStamp,
} from '../../api/generated/passportApi';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import { useServices } from '../../services/ServicesContext';
import {
  deletePassportEntryWrite,
  getPassportDraftKey,
  savePassportEntryWrite,
} from '../../store/writes/skillsWrites';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { Screen } from '../layout/Screen';
import { ExperienceFields } from './ExperienceFields';
import { StampPreview } from './StampPreview';

interface EntryEditorProps {
  passport: Passport;
  /** The stamp to edit. Without it, the editor adds one. */
  stamp: PassportStamp | undefined;
}

/** Leaving without saving keeps the entry as a draft. */
export function EntryEditor({
  passport,
  stamp,
}: EntryEditorProps): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const navigation = useNavigation();
  const { ids } = useServices();
  const saveEntry = useWrite(savePassportEntryWrite);
  const deleteEntry = useWrite(deletePassportEntryWrite);
  const { form, clearDraft } = useDraftForm<ExperienceInput>(
    getPassportDraftKey(stamp?.id),
    {
      category: stamp?.category ?? 'club',
      skill: stamp?.skill ?? 'teamwork',
      title: stamp?.title ?? '',
      note: stamp?.note ?? '',
    },
  );
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function closeEditor(): void {
    clearDraft();
    navigation.goBack();
  }

  const submitEntry = form.handleSubmit(body => {
    saveEntry({ entryId: stamp?.id ?? ids.createUuid(), body });
    closeEditor();
  });

  return (
    <Screen
      title={t(stamp ? 'entry.editTitle' : 'entry.newTitle')}
      backdrop="skills"
      headerRight={
        stamp && (
          <IconButton
            icon={Trash}
            label={t('entry.remove')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )
      }
      footer={
        <Button
          label={t(stamp ? 'common:actions.save' : 'entry.stamp')}
          onPress={submitEntry}
        />
      }
    >
      <StampPreview control={form.control} />
      <ExperienceFields control={form.control} limits={passport} />
      {stamp && (
        <ConfirmDialog
          isOpen={isConfirmingRemoval}
          title={t('entry.removeTitle')}
          message={t('entry.removeMessage')}
          confirmLabel={t('common:actions.remove')}
          isDestructive
          onConfirm={() => {
            deleteEntry({ entryId: stamp.id });
            closeEditor();
          }}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}
