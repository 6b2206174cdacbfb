import { useEffect, useEffectEvent } from 'react';
import { SECOND_MS } from '../../domain/time';
import { useAccount } from '../data/contexts';
import { useFormatter } from '../ui/formatter';
import { STACK_ROUTES, TABS } from './registry';

const PRELOAD_DELAY_MS = SECOND_MS / 2;

/** Once the first screen shows, does the one-time work that the next screens and the first save would wait for. */
export function usePreloading(): void {
  const { store } = useAccount();
  const { formatDate } = useFormatter();

  const listSteps = useEffectEvent((): (() => Promise<unknown>)[] => [
    ...[...Object.values(STACK_ROUTES), ...TABS].flatMap(({ screen }) => screen.preloadModule ?? []),
    // The browser reads and indexes the table of visits at its first query.
    () => store.database.findRows('visits', { id: '' }),
    // The first date format loads the locale's calendar data.
    async () => formatDate(Date.now()),
    async () => (await import('../../domain/records/validation')).findRecordIssues('visits', {}),
  ]);

  useEffect(() => {
    const steps = listSteps();
    let timer = setTimeout(runNextStep, PRELOAD_DELAY_MS);

    /** Each step has a task of its own, so that a tap never waits for all of them. A failure recurs at first use. */
    async function runNextStep(): Promise<void> {
      await Promise.allSettled([steps.shift()?.()]);
      if (steps.length > 0) timer = setTimeout(runNextStep, 0);
    }

    return () => {
      steps.length = 0;
      clearTimeout(timer);
    };
  }, []);
}
