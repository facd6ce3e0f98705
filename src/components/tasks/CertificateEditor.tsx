import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../hooks/useDraft';
import { useProfile } from '../../hooks/useProfile';
import { TextField } from '../forms/TextField';
import { Certificate } from './Certificate';

const MAX_NAME_LENGTH = 40;

/** A certificate, above the field for the name on it. */
export function CertificateEditor(
  certificateProps: Omit<ComponentProps<typeof Certificate>, 'name'>,
): ReactElement {
  const { t } = useTranslation('tasks');
  const { displayName } = useProfile();
  // A student's real name stays on the device.
  const [name, setName] = useDraft('certificate-name', '');

  return (
    <>
      <Certificate {...certificateProps} name={name.trim() || displayName} />
      <TextField
        label={t('certificate.nameLabel')}
        hint={t('certificate.nameHint')}
        placeholder={displayName}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
    </>
  );
}
