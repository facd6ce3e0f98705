import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ExperienceInput,
  passportApi,
} from '../../api/generated/passportApi';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ExperienceFields } from '../../components/passport/ExperienceFields';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDraft } from '../../hooks/useDraft';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import {
  deletePassportEntryWrite,
  getPassportDraftKey,
  savePassportEntryWrite,
} from '../../store/writes/skillsWrites';

export function PassportEntryScreen({
  navigation,
  route,
}: ScreenProps<'PassportEntry'>): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const { entryId } = route.params;
  const { ids } = useServices();
  const query = useCachedQuery(passportApi.endpoints.getPassport, undefined);
  const saveEntry = useWrite(savePassportEntryWrite);
  const deleteEntry = useWrite(deletePassportEntryWrite);
  const stamp = query.data?.items.find(item => item.id === entryId);
  const [values, setValues, clearDraft] = useDraft<ExperienceInput>(
    getPassportDraftKey(entryId),
    {
      category: stamp?.category ?? 'club',
      skill: stamp?.skill ?? 'teamwork',
      title: stamp?.title ?? '',
      note: stamp?.note ?? '',
    },
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const hasTitle = values.title.trim() !== '';

  function closeScreen(): void {
    clearDraft();
    navigation.goBack();
  }

  function submitEntry(): void {
    setHasSubmitted(!hasTitle);
    if (hasTitle) {
      saveEntry({ entryId: entryId ?? ids.createUuid(), body: values });
      closeScreen();
    }
  }

  return (
    <Screen
      title={t(entryId ? 'entry.editTitle' : 'entry.newTitle')}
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
        query.data && (
          <Button
            label={t(entryId ? 'common:actions.save' : 'entry.stamp')}
            onPress={submitEntry}
          />
        )
      }
    >
      <QueryContent query={query}>
        {passport => (
          <ExperienceFields
            values={values}
            limits={passport}
            titleError={
              hasSubmitted && !hasTitle ? t('entry.titleRequired') : undefined
            }
            onChange={setValues}
          />
        )}
      </QueryContent>
      {stamp && (
        <ConfirmDialog
          isOpen={isConfirmingRemoval}
          title={t('entry.removeTitle')}
          message={t('entry.removeMessage')}
          confirmLabel={t('common:actions.remove')}
          isDestructive
          onConfirm={() => {
            deleteEntry({ entryId: stamp.id });
            closeScreen();
          }}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}
