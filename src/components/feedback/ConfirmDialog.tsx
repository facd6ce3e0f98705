import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { DialogPanel } from '../layout/DialogPanel';
import { ModalLayer } from '../layout/ModalLayer';

interface ConfirmDialogProps {
  isOpen: boolean;
  picture?: ReactNode;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Drawn between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
  children,
  ...panelProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalLayer
      label={panelProps.title}
      isOpen={isOpen}
      onClose={onCancel}
      position="center"
    >
      <DialogPanel {...panelProps}>
        {children}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="secondary"
          onPress={onCancel}
        />
      </DialogPanel>
    </ModalLayer>
  );
}
