import { type ReactElement, useState } from 'react';
import { toApiError } from '../../api/apiError';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { Notice } from '../feedback/Notice';

interface RequestDialogProps<Result> {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  sendRequest: () => { unwrap: () => Promise<Result> };
  onSuccess?: (result: Result) => void;
  onClose: () => void;
}

/** Confirms a request and sends it. A failure keeps the dialog open, with the reason. */
export function RequestDialog<Result>({
  sendRequest,
  onSuccess,
  onClose,
  ...dialogProps
}: RequestDialogProps<Result>): ReactElement {
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function closeDialog(): void {
    setErrorMessage(undefined);
    onClose();
  }

  async function confirmRequest(): Promise<void> {
    setIsSending(true);
    try {
      const result = await sendRequest().unwrap();
      closeDialog();
      onSuccess?.(result);
    } catch (error) {
      setErrorMessage(toApiError(error).message);
    } finally {
      setIsSending(false);
    }
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={isSending}
      onConfirm={confirmRequest}
      onCancel={closeDialog}
    >
      {errorMessage !== undefined && (
        <Notice tone="error" message={errorMessage} />
      )}
    </ConfirmDialog>
  );
}
