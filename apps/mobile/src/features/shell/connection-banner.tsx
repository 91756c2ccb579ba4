import { router, usePathname, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { discardWrite, useOnline, useQueuedWrites, useUserId, type QueuedWrite } from '@/api';
import { Notice, OfflineBanner } from '@/components/ui';
import { space } from '@/theme';

/** Says when the server is away, and when it has refused something that was saved meanwhile. */
export function ConnectionBanner(): ReactNode {
  const online = useOnline();
  const signedIn = useUserId() !== null;
  const writes = useQueuedWrites();
  const refused = writes.find((write) => write.refusal);

  if (!signedIn) return online ? null : <OfflineBanner message="You are offline." />;
  if (online) return refused ? <RefusedWrite write={refused} /> : null;

  const waiting = writes.filter((write) => !write.refusal).length;
  const changes = waiting === 1 ? '1 change' : `${waiting} changes`;
  return (
    <OfflineBanner
      message={waiting ? `You are offline. ${changes} will be sent later.` : undefined}
    />
  );
}

function RefusedWrite({ write }: { write: QueuedWrite }): ReactNode {
  const { id, label, refusal, editPath } = write;
  const pathname = usePathname();
  const action =
    editPath && editPath !== pathname
      ? { label: 'Review', onPress: () => router.navigate(editPath as Href) }
      : { label: 'Discard', onPress: () => void discardWrite(id) };

  return (
    <Notice
      tone="danger"
      title={`${label} was not saved`}
      message={refusal?.message ?? ''}
      action={action}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginTop: space.sm },
});
