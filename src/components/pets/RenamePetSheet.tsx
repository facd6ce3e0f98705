import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PetSummary } from '../../api/generated/petsApi';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWrite } from '../../hooks/useWrite';
import { renamePetWrite } from '../../store/writes/dormWrites';
import { Button } from '../common/Button';
import { Sheet } from '../layout/Sheet';
import { PetNameField, type PetNameValues } from './PetNameField';

interface RenamePetSheetProps {
  pet: PetSummary;
  maxLength: number;
  onClose: () => void;
}

export function RenamePetSheet({
  pet,
  maxLength,
  onClose,
}: RenamePetSheetProps): ReactElement {
  const { t } = useTranslation(['dorm', 'common']);
  const renamePet = useWrite(renamePetWrite);
  const { form, clearDraft } = useDraftForm<PetNameValues>('pet:rename', {
    name: pet.name,
  });
  const submitName = form.handleSubmit(({ name }) => {
    renamePet({ body: { name: name.trim() } });
    clearDraft();
    onClose();
  });

  return (
    <Sheet
      isOpen
      title={t('pet.renameTitle')}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} onPress={submitName} />}
    >
      <PetNameField
        control={form.control}
        maxLength={maxLength}
        onSubmit={submitName}
      />
    </Sheet>
  );
}
