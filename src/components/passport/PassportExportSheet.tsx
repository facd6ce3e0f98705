import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PassportStamp } from '../../api/generated/passportApi';
import { useDraftForm } from '../../hooks/useDraftForm';
import { usePdfExport } from '../../hooks/usePdfExport';
import { buildPassportHtml } from '../../utils/passport/buildPassportHtml';
import { Button } from '../common/Button';
import { FormTextField } from '../forms/FormTextField';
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
  const { form } = useDraftForm('passport:export', { holderName: '' });

  async function sharePassport(): Promise<void> {
    await exportPdf({
      title: t('passport.title'),
      fileName: 'career-passport',
      html: buildPassportHtml(form.getValues('holderName'), stamps),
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
      <FormTextField
        control={form.control}
        name="holderName"
        label={t('passport.holderName')}
        hint={t('passport.holderNameHint')}
        autoComplete="name"
      />
    </Sheet>
  );
}
