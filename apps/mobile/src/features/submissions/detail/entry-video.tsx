import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Loaded, Notice, Row, Text, toast } from '@/components/ui';
import { SignedVideo } from '@/components/video';
import { videoExtension } from '@/features/uploads/take-actions';
import { videoSharing } from '@/platform/share-video';
import { takeFiles } from '@/platform/takes';
import type { Entry } from '../entries';
import { fetchVideoUrl } from '../queries';
import { formatDay } from '../wording';

function locateVideo({ id, take }: Entry): Promise<string> {
  return take ? takeFiles.locate(take.file.name) : fetchVideoUrl(id);
}

function fileNameOf({ kind, recordedAt, take, submission }: Entry): string {
  const contentType = take?.file.contentType ?? submission?.video?.contentType ?? 'video/mp4';
  return `${kind}-${recordedAt.slice(0, 10)}.${videoExtension(contentType)}`;
}

function Player({ entry }: { entry: Entry }): ReactNode {
  const { id, take, submission } = entry;
  const frameAt = submission?.judgeFrameAt ?? undefined;
  const [returns, setReturns] = useState(0);
  const address = useQuery({
    queryKey: ['take-video', id, take ? 'device' : 'server'],
    queryFn: () => locateVideo(entry),
    networkMode: take ? 'always' : 'online',
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
  const share = useMutation({
    mutationFn: async () => videoSharing.share(await locateVideo(entry), fileNameOf(entry)),
    onError: () => toast.error('The video could not be fetched. Try again.'),
  });

  return (
    <Column gap="sm">
      <Loaded query={address}>
        {(url) => (
          <SignedVideo
            key={`${url} ${frameAt} ${returns}`}
            label="Your video"
            url={url}
            renewUrl={() => locateVideo(entry)}
            startAt={frameAt}
            style={styles.video}
          />
        )}
      </Loaded>
      <Row wrap>
        {frameAt !== undefined && (
          <Button
            label={`Judge’s frame, ${frameAt.toFixed(2)} s`}
            icon="scan"
            variant="secondary"
            onPress={() => setReturns(returns + 1)}
            style={styles.action}
          />
        )}
        <Button
          label={videoSharing.label}
          icon="share-outline"
          variant="secondary"
          busy={share.isPending}
          onPress={() => share.mutate()}
          style={styles.action}
        />
      </Row>
    </Column>
  );
}

/** From this device until the server holds it, and opened at the judge's frame if there is one. */
export function EntryVideo({ entry }: { entry: Entry }): ReactNode {
  const { take, submission } = entry;
  const keptUntil = submission?.video?.keptUntil;
  if (!take && !submission?.video) {
    return submission?.uploadedAt && <Notice icon="film" message="The video has been deleted." />;
  }
  return (
    <Column gap="sm">
      <Player entry={entry} />
      <Text variant="small" color="faint">
        Only you and the judges can see it.
        {keptUntil && ` It is deleted on ${formatDay(keptUntil)}.`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  video: { aspectRatio: 4 / 3 },
  action: { flexGrow: 1 },
});
