import { useEffect, useState } from 'react';

const HOLD_DURATION_MS = 400;

/**
 * Returns `value`, and a function that suspends its updates briefly. A list calls it when a tap removes a row, so
 * that the second tap of a double tap does not reach the row that would move into that position.
 */
export function useHeldValue<Value>(value: Value): [displayedValue: Value, holdValue: () => void] {
  const [hold, setHold] = useState<{ value: Value } | null>(null);
  const displayedValue = hold ? hold.value : value;

  useEffect(() => {
    if (!hold) return;
    const timer = setTimeout(() => setHold(null), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hold]);

  return [displayedValue, () => setHold({ value: displayedValue })];
}
