import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { selectUnsyncedWriteCount } from '../../store/writeQueue/writeQueueSlice';
import { Button } from '../common/Button';
import { Glim } from '../common/Glim';
import { ConfirmDialog } from '../feedback/ConfirmDialog';

/** Signs out, after a warning if any write has not reached the server. */
export function SignOutButton({
  variant = 'secondary',
}: {
  variant?: 'secondary' | 'link';
}): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const writeCount = useAppSelector(selectUnsyncedWriteCount);
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  return (
    <>
      <Button
        label={t('signOut.action')}
        variant={variant}
        icon={LogOut}
        onPress={() =>
          writeCount > 0 ? setIsWarningOpen(true) : dispatch(signOut())
        }
      />
      <ConfirmDialog
        isOpen={isWarningOpen}
        picture={<Glim pose="think" />}
        title={t('signOut.warningTitle', { count: writeCount })}
        message={t('signOut.warningMessage')}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        isDestructive
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsWarningOpen(false)}
      />
    </>
  );
}
