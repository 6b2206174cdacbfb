import { useQuery } from '@tanstack/react-query';
import type { ServerConfig } from '../../domain/server-config';
import { HOUR_MS } from '../../domain/time';
import { createJsonTransport, sendRequest } from './api/http';
import { useDevice } from './contexts';

/** Everything that the config describes needs the network, so it is not kept for offline use. */
export function useServerConfig() {
  const { serverUrl } = useDevice();
  return useQuery({
    queryKey: ['serverConfig'],
    queryFn: () => sendRequest<ServerConfig>(createJsonTransport({}), `${serverUrl}/config`),
    staleTime: HOUR_MS,
  });
}
