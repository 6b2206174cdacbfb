import { useState } from 'react';
import type { Account } from '../../data/account';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button, type ButtonProps } from '../../ui/button';
import { describeRequestError } from '../../ui/describe-request-error';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useServerEdit } from '../../ui/use-server-edit';

interface ConfirmedRequestProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  consequence: string;
  confirmLabel: string;
  successMessage: string;
  sendRequest(account: Account): Promise<void>;
}

/** A button for a change that only the server can make, and that has no Undo. */
export function ConfirmedRequestButton({
  consequence,
  confirmLabel,
  successMessage,
  sendRequest,
  ...buttonProps
}: ConfirmedRequestProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const request = useServerEdit({ sendRequest, successMessage, onSuccess: () => setIsOpen(false) });
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={buttonProps.label} onClose={() => setIsOpen(false)}>
          <Text>{consequence}</Text>
          {request.error && <Banner tone="red" message={describeRequestError(t, request.error)} />}
          <Button variant="danger" label={confirmLabel} isBusy={request.isPending} onPress={() => request.mutate()} />
        </Sheet>
      )}
    </>
  );
}
