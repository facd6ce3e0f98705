import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { membershipApi } from '../../api/generated/membershipApi';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { formatDate, formatTime } from '../../utils/format';
import { Notice } from '../feedback/Notice';

/** Says which teacher last reset the student's password, if one has. */
export function PasswordResetNotice(): ReactElement | null {
  const { t } = useTranslation('membership');
  const reset = useLiveQuery(membershipApi.endpoints.getMembership, undefined)
    .data?.lastPasswordReset;
  if (!reset) {
    return null;
  }
  return (
    <Notice
      message={t('passwordReset', {
        name: reset.teacherName ?? t('unknownTeacher'),
        date: formatDate(reset.resetAt),
        time: formatTime(reset.resetAt),
      })}
    />
  );
}
