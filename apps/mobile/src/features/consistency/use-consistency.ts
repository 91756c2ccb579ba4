import type { UseQueryResult } from '@tanstack/react-query';
import type { Consistency, LocalDate } from '@vpr/shared/training';
import { useLogQuery } from '@/features/workout/log-context';
import { readConsistency } from './read-consistency';

export function useConsistency(today: LocalDate): UseQueryResult<Consistency> {
  return useLogQuery(['consistency', today], (sql) => readConsistency(sql, today));
}
