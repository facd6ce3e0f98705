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
  leaveLabel?: string;
  stayLabel?: string;
  isDestructive?: boolean;
}

/** Asks before the user leaves the screen, while `isEnabled`. */
export function LeaveGuard({
  isEnabled,
  title,
  message,
  leaveLabel,
  stayLabel,
  isDestructive = true,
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
      isDestructive={isDestructive}
      isOpen={blockedAction !== undefined}
      title={title}
      message={message}
      confirmLabel={leaveLabel ?? t('actions.leave')}
      cancelLabel={stayLabel ?? t('actions.stay')}
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
