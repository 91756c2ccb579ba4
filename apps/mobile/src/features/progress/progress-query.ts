import { queryOptions } from '@tanstack/react-query';
import type { Progress } from '@vpr/shared/rankings';
import { api } from '@/api';

export const progressQuery = queryOptions({
  queryKey: ['rankings', 'progress'],
  queryFn: ({ signal }) => api.get<Progress>('/rankings/progress', { signal }),
});
