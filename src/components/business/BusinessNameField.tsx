import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../games/business/business';
import { type DraftStorage, useDraftValue } from '../../hooks/useDraftStorage';
import { TextField } from '../forms/TextField';

interface BusinessNameFieldProps {
  draft: DraftStorage<string>;
  suggestedName: string;
}

export function BusinessNameField({
  draft,
  suggestedName,
}: BusinessNameFieldProps): ReactElement {
  const { t } = useTranslation('business');
  return (
    <TextField
      label={t('newBusiness.name')}
      hint={t('newBusiness.nameHint')}
      placeholder={suggestedName}
      autoCapitalize="words"
      value={useDraftValue(draft)}
      maxLength={MAX_NAME_LENGTH}
      onChangeText={draft.saveDraft}
    />
  );
}
