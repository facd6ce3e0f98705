import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PassportStamp } from '../../api/generated/passportApi';
import { usePdfExport } from '../../hooks/usePdfExport';
import { buildPassportHtml } from '../../utils/passport/buildPassportHtml';
import { Button } from '../common/Button';
import { TextField } from '../forms/TextField';
import { Sheet } from '../layout/Sheet';

interface PassportExportSheetProps {
  stamps: PassportStamp[];
  onClose: () => void;
}

/** Asks for the name to print, because the app does not know a student's real name. */
export function PassportExportSheet({
  stamps,
  onClose,
}: PassportExportSheetProps): ReactElement {
  const { t } = useTranslation('skills');
  const { exportPdf, isExporting } = usePdfExport();
  const [holderName, setHolderName] = useState('');

  async function sharePassport(): Promise<void> {
    await exportPdf({
      title: t('passport.title'),
      fileName: 'career-passport',
      html: buildPassportHtml(holderName, stamps),
    });
    onClose();
  }

  return (
    <Sheet
      title={t('passport.export')}
      isOpen
      onClose={onClose}
      footer={
        <Button
          label={t('passport.createPdf')}
          isLoading={isExporting}
          onPress={sharePassport}
        />
      }
    >
      <TextField
        label={t('passport.holderName')}
        hint={t('passport.holderNameHint')}
        autoComplete="name"
        value={holderName}
        onChangeText={setHolderName}
      />
    </Sheet>
  );
}
