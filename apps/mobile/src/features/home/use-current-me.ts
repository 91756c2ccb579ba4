import { withLapses, type Me } from '@vpr/shared/me';
import { useEffect } from 'react';
import { queryClient, useNow } from '@/api';
import { meQuery, useMe } from '@/features/account/me';

/** The lifter as of this minute, even offline or with the screen left open across a lapse. */
export function useCurrentMe(): { me: Me; now: Date } {
  const stored = useMe();
  const now = new Date(useNow());
  const isOutdated = Object.values(stored.records).some(
    (record) => record && !record.lapsed && new Date(record.expiresAt) <= now,
  );
  useEffect(() => {
    if (isOutdated) void queryClient.invalidateQueries({ queryKey: meQuery.queryKey });
  }, [isOutdated]);

  return { me: isOutdated ? withLapses(stored, now) : stored, now };
}
