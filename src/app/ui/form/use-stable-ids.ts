import { useState } from 'react';
import { useAccount } from '../../data/contexts';

/** Returns a function that gives one new record id per key, so that retrying a failed save creates no duplicate. */
export function useStableIds(): (key: string) => string {
  const { store } = useAccount();
  const [idsByKey] = useState(() => new Map<string, string>());
  return (key) => {
    const id = idsByKey.get(key) ?? store.createId();
    idsByKey.set(key, id);
    return id;
  };
}
