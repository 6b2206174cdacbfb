import { useEffect, useState } from 'react';

/** Returns the result of `load`, or undefined until it resolves. A rejection reaches the nearest error boundary. */
export function useAsyncValue<Value>(load: () => Promise<Value>): Value | undefined {
  const [outcome, setOutcome] = useState<PromiseSettledResult<Value>>();

  useEffect(() => {
    let isCurrent = true;
    void Promise.allSettled([load()]).then(([settled]) => isCurrent && setOutcome(settled));
    return () => {
      isCurrent = false;
    };
  }, [load]);

  if (outcome?.status === 'rejected') throw outcome.reason;
  return outcome?.value;
}
