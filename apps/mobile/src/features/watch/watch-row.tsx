import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui';
import { useHasStandIn } from './stand-in/availability';
import { STATUS_WORDS } from './status-words';
import { hasWatchApp, useWatch } from './store';

export function WatchRow(): ReactNode {
  const status = useWatch((state) => state.status);
  const pairing = status ? STATUS_WORDS[status].title : 'Checking…';
  const standIn = hasWatchApp(status) ? 'Stand-in paired' : 'Try it with the stand-in watch';
  return (
    <ListRow
      icon="watch-outline"
      title="Apple Watch"
      subtitle={useHasStandIn() ? standIn : pairing}
      onPress={() => router.push('/watch')}
    />
  );
}
