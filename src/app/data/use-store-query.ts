import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from './contexts';
import type { StoreQuery } from './reader';
import { useRefreshScheduler } from './use-refresh-scheduler';

function useQueryResult<Args extends unknown[], Result>(query: StoreQuery<Args, Result>, args: Args, isLive: boolean) {
  const { store } = useAccount();
  const scheduleRefresh = useRefreshScheduler();
  const [result, setResult] = useState<Result>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  // biome-ignore lint/correctness/useExhaustiveDependencies: args are compared by value, through their JSON text
  useEffect(() => {
    const stopObserving = store.observeQuery(
      (reader) => query(reader, ...args),
      (nextResult) => {
        if (!isLive) stopObserving();
        setResult((previousResult) => replaceEqualDeep(previousResult, nextResult));
      },
      (error) => setFailure({ error }),
      scheduleRefresh,
    );
    return stopObserving;
  }, [store, query, isLive, scheduleRefresh, JSON.stringify(args)]);

  if (failure) throw failure.error;
  return result;
}

/**
 * Returns the current result of `query`, or undefined until the first one. After a change of `args`, it returns the
 * previous result until the next. `query` must be a module-level function, and `args` JSON values.
 * Plain objects and arrays that have not changed keep their identity, so that a memoized row does not render again.
 */
export function useStoreQuery<Args extends unknown[], Result>(query: StoreQuery<Args, Result>, ...args: Args) {
  return useQueryResult(query, args, true);
}

/** Like `useStoreQuery`, without updates. For what a form opens with, which a sync must not change under the user. */
export function useStoreSnapshot<Args extends unknown[], Result>(query: StoreQuery<Args, Result>, ...args: Args) {
  return useQueryResult(query, args, false);
}
