import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '../feedback/LeaveGuard';

/** Asks before typed sign-up details are lost. They include a password, so they are not kept as a draft. */
export function SignUpLeaveGuard<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactElement {
  const { t } = useTranslation('account');
  const { isDirty, isSubmitting } = useFormState({ control });
  return (
    <LeaveGuard
      isEnabled={isDirty && !isSubmitting}
      isDestructive={false}
      title={t('signUp.leaveTitle')}
      message={t('signUp.leaveMessage')}
    />
  );
}
