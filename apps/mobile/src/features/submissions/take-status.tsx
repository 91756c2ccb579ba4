import { sendableUntil } from '@vpr/shared/submissions';
import type { ReactNode } from 'react';
import { useOnline } from '@/api';
import { Button, Column, ProgressLine, Row, Text, toast } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { retryTake } from '@/features/uploads/take-actions';
import { useUploadProgress, type Take } from '@/features/uploads/take-store';
import { formatDay, formatMoment } from './wording';

const megabytes = (bytes: number) => (bytes / 1e6).toFixed(1);

function explanation({ setback, recordedAt }: Take, isOnline: boolean, resetsAt: string): string {
  if (setback?.cause === 'quota') {
    const lastDay = formatDay(sendableUntil(new Date(recordedAt)));
    return `No tries are left this month. It can be sent from ${formatMoment(resetsAt)}, and until ${lastDay}.`;
  }
  if (setback?.cause === 'refusal') return `${setback.message} The video is still on this device.`;
  if (!isOnline) return 'Safe on this device. It uploads when you are back online.';
  return setback?.message ?? 'Safe on this device, and next to upload.';
}

/** How far the upload of a take has come, or what is holding it up. */
export function TakeStatus({ take }: { take: Take }): ReactNode {
  const { user, quota } = useMe();
  const isOnline = useOnline();
  const progress = useUploadProgress((byId) => byId[take.id]);
  const { size } = take.file;

  if (progress !== undefined) {
    return (
      <Column gap="sm">
        <ProgressLine value={progress} label="Upload" />
        <Text variant="small" color="muted" tabular>
          {progress < 1
            ? `${megabytes(progress * size)} of ${megabytes(size)} MB`
            : 'Checking the video'}
        </Text>
      </Column>
    );
  }

  const retry = () =>
    void retryTake(user.id, take).catch(() => toast.error('The take could not be queued.'));
  return (
    <Row gap="md">
      <Column grow>
        <Text variant="small" color="muted">
          {explanation(take, isOnline, quota.resetsAt)}
        </Text>
      </Column>
      {take.setback && <Button label="Retry" icon="refresh" variant="secondary" onPress={retry} />}
    </Row>
  );
}
