import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface LeaveGuardProps {
  isEnabled: boolean;
  title: string;
  message: string;
}

/** Asks before the user leaves the screen, while `isEnabled`. */
export function LeaveGuard({
  isEnabled,
  title,
  message,
}: LeaveGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isDestructive
      isOpen={blockedAction !== undefined}
      title={title}
      message={message}
      confirmLabel={t('actions.leave')}
      cancelLabel={t('actions.stay')}
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
