import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Screen } from '@/components/ui';
import { ThemeProvider } from '@/theme';
import { goTo } from './go-to';

/** Takes the place of one screen that threw. The rest of the app keeps running. */
export function ScreenError({ retry }: ErrorBoundaryProps): ReactNode {
  const goHome = (): void => {
    goTo('/');
    void retry();
  };
  return (
    <Failure>
      <Button label="Go to Home" variant="plain" onPress={goHome} />
    </Failure>
  );
}

/** Takes the place of the whole app, so it brings its own theme. */
export function AppError(): ReactNode {
  return (
    <ThemeProvider>
      <Failure />
    </ThemeProvider>
  );
}

function Failure({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Screen width="form">
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your recordings, workouts and unsent changes are still on this device."
        action={{ label: 'Reload', onPress: () => void reloadAppAsync() }}
      >
        {children}
      </EmptyState>
    </Screen>
  );
}
