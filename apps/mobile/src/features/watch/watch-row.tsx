import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ListRow } from '@/components/ui';
import { STATUS_WORDS } from './status-words';
import { hasWatchApp, useWatch } from './store';

export function WatchRow(): ReactNode {
  const status = useWatch((state) => state.status);
  const isStandIn = Platform.OS === 'web' && hasWatchApp(status);
  return (
    <ListRow
      icon="watch-outline"
      title="Apple Watch"
      subtitle={
        status ? `${STATUS_WORDS[status].title}${isStandIn ? ' · stand-in' : ''}` : 'Checking…'
      }
      onPress={() => router.push('/watch')}
    />
  );
}
