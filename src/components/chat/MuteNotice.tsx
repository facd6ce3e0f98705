import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/format';
import { Notice } from '../feedback/Notice';

export function MuteNotice({
  mutedUntil,
}: {
  mutedUntil: string;
}): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <Notice
      tone="warning"
      title={t('muted.title', { time: formatDateTime(mutedUntil) })}
      message={t('muted.message')}
    />
  );
}
