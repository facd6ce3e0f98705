import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import type { ActivityRecordFile } from '../../api/generated/classesApi';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { SettingsLink } from '../settings/SettingsLink';

interface ExportRecordLinkProps {
  requestFile: () => { unwrap: () => Promise<ActivityRecordFile> };
}

export function ExportRecordLink({
  requestFile,
}: ExportRecordLinkProps): ReactElement {
  const { t } = useTranslation('teacher');
  const { share } = useServices();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportRecord(): Promise<void> {
    setIsExporting(true);
    try {
      const file = await requestFile().unwrap();
      await share.shareTextFile({ ...file, mimeType: 'text/csv' });
    } catch (error) {
      showToast('error', toApiError(error).message);
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <SettingsLink
      art="bar_chart"
      label={t('record.export')}
      hint={t('record.exportHint')}
      isLoading={isExporting}
      onPress={exportRecord}
    />
  );
}
