import { useEffect } from 'react';
import { getLocalTimeZone } from '../../../domain/time-zone';
import { useAccount } from '../../data/contexts';

/** Tells the server in which time zone to word alerts. It runs once, so two devices never overwrite each other in a loop. */
export function useRecordTimeZone(): void {
  const { store } = useAccount();
  useEffect(() => {
    store
      .saveEdits([{ table: 'profiles', id: store.userId, fields: { timeZone: getLocalTimeZone() } }])
      .catch(console.error);
  }, [store]);
}
