import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { SECOND_MS } from '../../../domain/time';
import { useAccount, useDevice } from '../../data/contexts';
import type { SyncEngine } from '../../data/sync/sync-engine';

const SYNC_TIMEOUT_MS = 3 * SECOND_MS;

/** Resolves when a new sync has ended, or after `SYNC_TIMEOUT_MS`. */
function waitForSync(sync: SyncEngine): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SYNC_TIMEOUT_MS);
    void sync.syncRecords().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Opens the screen of a tapped notification. Mount it inside the navigation container, once that is ready. */
export function NotificationTapHandler() {
  const { subscribeToTaps } = useDevice().notifications;
  const { sync } = useAccount();
  const linkTo = useLinkTo();

  useEffect(
    () =>
      subscribeToTaps(async (path) => {
        // A push may name a record that this device has not pulled yet.
        await waitForSync(sync);
        linkTo(path);
      }),
    [subscribeToTaps, sync, linkTo],
  );
  return null;
}
