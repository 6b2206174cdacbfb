import { useMutation } from '@tanstack/react-query';
import type { Account } from '../data/account';
import { ApiError } from '../data/api/http';
import { useAccount, useDevice } from '../data/contexts';

interface ServerEdit<Input> {
  sendRequest(account: Account, input: Input): Promise<unknown>;
  successMessage: string;
  onSuccess?(): void;
}

/** Changes records that only the server writes, which needs a connection. It stays pending until its result has synced. */
export function useServerEdit<Input = void>({ sendRequest, successMessage, onSuccess }: ServerEdit<Input>) {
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
      // A refusal may mean that someone else has changed the record since the last sync.
      if (error instanceof ApiError) void account.sync.syncRecords();
    },
  });
}
