import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { SECOND_MS } from '../../../domain/time';
import { useAccount, useDevice } from '../../data/contexts';

const SYNC_TIMEOUT_MS = 3 * SECOND_MS;

/** Opens the screen of a tapped notification. Mount it inside the navigation container, once that is ready. */
export function NotificationTapHandler() {
  const { subscribeToTaps } = useDevice().notifications;
  const { sync } = useAccount();
  const linkTo = useLinkTo();

  useEffect(
    () =>
      subscribeToTaps(async (path) => {
        // A push may name a record that this device has not pulled yet.
        await Promise.race([sync.syncRecords(), new Promise<void>((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS))]);
        linkTo(path);
      }),
    [subscribeToTaps, sync, linkTo],
  );
  return null;
}
