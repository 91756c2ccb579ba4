import { useMutation } from '@tanstack/react-query';
import { isUnsent, type Submission } from '@vpr/shared/submissions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { api, errorMessage } from '@/api';
import { Button, confirm, IconButton, Row, toast } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { discardTake, sendToJudges } from '@/features/uploads/take-actions';
import type { Take } from '@/features/uploads/take-store';
import type { Entry } from '../entries';
import { noteSubmission, refreshSubmissions } from '../queries';
import { filmingHref } from '../wording';

const showError = (error: unknown) => toast.error(errorMessage(error));

/** The choice that a take which ran to the time limit is waiting for. */
export function SendOrDiscard({ take }: { take: Take }): ReactNode {
  const userId = useMe().user.id;
  const send = useMutation({
    mutationFn: () => sendToJudges(userId, take),
    onSuccess: (isInPhotos) => isInPhotos && toast.success('Saved to your photos'),
    onError: showError,
  });

  async function discard(): Promise<void> {
    const question = {
      title: 'Discard this take?',
      message: 'The video is deleted. No try is used.',
    };
    if (!(await confirm({ ...question, confirmLabel: 'Discard take', destructive: true }))) return;
    router.replace(filmingHref(take.kind));
    await discardTake(userId, take).catch(showError);
  }

  return (
    <Row>
      <Button
        label="Discard"
        variant="secondary"
        size="large"
        disabled={send.isPending}
        onPress={() => void discard()}
      />
      <Button
        label="Send to a judge"
        size="large"
        busy={send.isPending}
        onPress={() => send.mutate()}
        style={styles.main}
      />
    </Row>
  );
}

export function Requeue({ submission }: { submission: Submission }): ReactNode {
  const userId = useMe().user.id;
  const requeue = useMutation({
    mutationFn: () => api.post<Submission>(`/submissions/${submission.id}/requeue`),
    onSuccess: (queued) => noteSubmission(userId, queued),
    onError: showError,
  });
  return (
    <Button
      label="Queue again, for one try"
      icon="refresh"
      size="large"
      busy={requeue.isPending}
      onPress={() => requeue.mutate()}
    />
  );
}

export function DeleteEntry({ entry }: { entry: Entry }): ReactNode {
  const { id, state, take } = entry;
  const userId = useMe().user.id;

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete this submission?',
      message: `The app’s copy of the video is deleted for good.${isUnsent(state) ? ' No try is used, unless the judges already have it.' : ''}`,
      confirmLabel: 'Delete submission',
      destructive: true,
    });
    if (!agreed) return;
    await (take ? discardTake(userId, take) : api.delete(`/submissions/${id}`));
    router.dismissTo('/submissions');
    void refreshSubmissions();
  }

  return (
    <IconButton
      icon="trash-outline"
      label="Delete"
      onPress={() => void remove().catch(showError)}
    />
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
