import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, radius, space, usePalette } from '@/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface Action {
  label: string;
  onPress: () => void;
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} color={colors.faint} />
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** One sentence that says what to do next. */
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} color="faint" />
      </View>
      <Text heading={2} variant="heading" center>
        {title}
      </Text>
      {message ? (
        <Text color="muted" center style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'This did not load',
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.fill}>
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        message={message}
        action={onRetry && { label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

/** The part of a query's result that decides what to show. */
export interface Loadable<Data> {
  data: Data | undefined;
  error?: { message: string } | null;
  /** Waiting for a connection. */
  isPaused?: boolean;
  refetch?: () => unknown;
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows data whenever there is any, even if a refresh failed; otherwise, why there is none. */
export function Loaded<Data>({ query, isEmpty, empty, children }: LoadedProps<Data>): ReactNode {
  const { data, error, isPaused, refetch } = query;
  if (data !== undefined) return isEmpty?.(data) ? empty : children(data);
  if (error)
    return <ErrorState message={error.message} onRetry={refetch && (() => void refetch())} />;
  if (isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Waiting for a connection"
        message="This will load as soon as you are back online."
      />
    );
  }
  return <LoadingState />;
}

const useStyles = makeStyles((colors) => ({
  fill: { flexGrow: 1 },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.huge,
    paddingHorizontal: space.xxl,
  },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.control,
  },
  message: { maxWidth: 300 },
  action: { marginTop: space.md },
}));
