import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  type ImportChoices,
  type ImportDetail,
  type ImportPreview,
  type ImportRequest,
  type ImportSummary,
  isImportRunning,
} from '../../../domain/imports/protocol';
import { MINUTE_MS } from '../../../domain/time';
import { getLocalTimeZone } from '../../../domain/time-zone';
import { TEMPERATURE_UNITS, WEIGHT_UNITS } from '../../../domain/units';
import { useAccount } from '../../data/contexts';
import { useFormatter } from '../../ui/formatter';

const POLL_INTERVAL_MS = 500;
const PREVIEW_TIMEOUT_MS = 3 * MINUTE_MS;

export function useImportHistory() {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['imports'],
    queryFn: () => api.requestJson<ImportSummary[]>('/imports'),
    networkMode: 'always',
    refetchInterval: ({ state }) => (state.data?.some(isImportRunning) ? 4 * POLL_INTERVAL_MS : false),
  });
}

export function useImportDetail(importId: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['imports', importId],
    queryFn: () => api.requestJson<ImportDetail>(`/imports/${importId}`),
    networkMode: 'always',
    refetchInterval: ({ state }) => (state.data && isImportRunning(state.data) ? POLL_INTERVAL_MS : false),
  });
}

export function useImportRequest(choices: ImportChoices): ImportRequest {
  const { language, weightUnit, temperatureUnit } = useFormatter();
  return {
    timeZone: getLocalTimeZone(),
    language,
    weightUnit: weightUnit === WEIGHT_UNITS.lb ? 'lb' : 'kg',
    temperatureUnit: temperatureUnit === TEMPERATURE_UNITS.fahrenheit ? 'fahrenheit' : 'celsius',
    choices,
  };
}

export function useImportPreview(importId: string, request: ImportRequest) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['importPreview', importId, request],
    queryFn: () =>
      api.requestJson<ImportPreview>(`/imports/${importId}/preview`, { body: request, timeoutMs: PREVIEW_TIMEOUT_MS }),
    networkMode: 'always',
    placeholderData: keepPreviousData,
    staleTime: Number.POSITIVE_INFINITY,
  });
}

/** Stays pending until the import's new status has loaded. */
export function useImportAction(importId: string, action: 'start' | 'undo') {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: object) => api.requestJson(`/imports/${importId}/${action}`, { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['imports'] }),
  });
}
