import { useCallback, useEffect, useState } from 'react';

/** Longer than the systems' 300 ms: a gloved hand is slower. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * For a component that appears under the finger that opened it. `isGuarded` is true from its mount until a second
 * tap can no longer be accidental, or until `releaseGuard` reports a deliberate input.
 */
export function useDoubleTapGuard() {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return { isGuarded, releaseGuard: useCallback(() => setIsGuarded(false), []) };
}
