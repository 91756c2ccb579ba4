import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { useMe } from '@/features/account/me';

export function JudgesOnly({ children }: { children: ReactNode }): ReactNode {
  if (useMe().user.role === 'judge') return children;
  return (
    <Screen title="Judges only">
      <EmptyState
        icon="lock-closed-outline"
        title="This account is not a judge"
        message="The operator of this service grants and revokes the role."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
