import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found" back="/" width="form">
      <EmptyState
        icon="compass-outline"
        title="There is no such page"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
