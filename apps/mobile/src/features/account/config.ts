import { useQuery } from '@tanstack/react-query';
import type { ServerConfig } from '@vpr/shared/accounts';
import { api } from '@/api';

/** What this server offers. Undefined until it has answered once. */
export function useServerConfig(): ServerConfig | undefined {
  return useQuery({
    queryKey: ['config'],
    queryFn: ({ signal }) => api.get<ServerConfig>('/config', { signal, anonymous: true }),
    staleTime: 60_000,
  }).data;
}
