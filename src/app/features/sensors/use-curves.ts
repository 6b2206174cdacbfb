import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useAccount } from '../../data/contexts';
import { type CurvePeriod, fetchCurves, loadCachedCurves } from '../../data/reading-curves';
import { useStoreQuery } from '../../data/use-store-query';

/** Someone who has just installed a scale is watching for its first reading. */
const FIRST_READING_POLL_MS = 3 * SECOND_MS;

/** `curves` falls back to the last response that this device stored, while a request is pending or after it fails. */
export function useCurves(hiveId: string, period: CurvePeriod) {
  const account = useAccount();
  const cachedCurves = useStoreQuery(loadCachedCurves, hiveId) ?? {};
  const { data, error, refetch } = useQuery({
    queryKey: ['curves', hiveId, period],
    queryFn: () => fetchCurves(account, hiveId, period),
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => (state.data?.latest === null ? FIRST_READING_POLL_MS : MINUTE_MS),
    subscribed: useIsFocused(),
  });
  const curves = data ?? (period.end === null ? cachedCurves[period.name] : undefined);
  // Any period's response holds it, so it stays on screen while another period loads.
  const [latest] = [data, ...Object.values(cachedCurves)]
    .flatMap((answer) => answer?.latest ?? [])
    .sort((left, right) => right.at - left.at);
  return { curves, latest, error, refetch };
}
