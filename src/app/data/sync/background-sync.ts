import { AppState } from 'react-native';
import { SECOND_MS } from '../../../domain/time';
import type { Network } from '../../device';
import type { Account } from '../account';

const POLL_INTERVAL_MS = 15 * SECOND_MS;
/** Lets the screen respond to a save before the sync takes the JavaScript thread. */
const WRITE_DEBOUNCE_MS = 200;

/** Syncs now, after each write, on reconnect, on leaving or returning to the app, and regularly while it is open. */
export function startBackgroundSync(account: Account, network: Network): () => void {
  const requestSync = () => void account.syncAll().catch(console.error);
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribeFromWrites = account.store.saveCount.subscribe(() => {
    clearTimeout(writeTimer);
    writeTimer = setTimeout(requestSync, WRITE_DEBOUNCE_MS);
  });
  const unsubscribeFromNetwork = network.subscribe(() => {
    account.sync.restartRequests();
    requestSync();
  });
  const appStateSubscription = AppState.addEventListener('change', requestSync);
  const pollTimer = setInterval(() => AppState.currentState !== 'background' && requestSync(), POLL_INTERVAL_MS);
  requestSync();

  return () => {
    unsubscribeFromWrites();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(pollTimer);
    clearTimeout(writeTimer);
  };
}
