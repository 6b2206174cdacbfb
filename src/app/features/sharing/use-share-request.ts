import { useMutation } from '@tanstack/react-query';
import type { Account } from '../../data/account';
import { ApiError } from '../../data/api/http';
import { useAccount, useDevice } from '../../data/contexts';

interface ShareRequest<Input> {
  sendRequest(account: Account, input: Input): Promise<unknown>;
  successMessage: string;
  onSuccess?(): void;
}

/** Only the server writes shares, so a change needs a connection. It stays pending until its result has synced. */
export function useShareRequest<Input = void>({ sendRequest, successMessage, onSuccess }: ShareRequest<Input>) {
  const account = useAccount();
  const { showToast } = useDevice();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(account, input),
    async onSuccess() {
      showToast(successMessage, 'success');
      onSuccess?.();
      await account.sync.syncRecords();
    },
    onError(error) {
      // A refusal may mean that the other party has changed the share since the last sync.
      if (error instanceof ApiError) void account.sync.syncRecords();
    },
  });
}
