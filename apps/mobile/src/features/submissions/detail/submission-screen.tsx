import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ApiError, useNow } from '@/api';
import { Barbell, PlateList } from '@/components/barbell';
import { Confetti } from '@/components/confetti';
import { Card, Column, EmptyState, Loaded, Row, Screen } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { useTakes, useUploadProgress } from '@/features/uploads/take-store';
import { useBreakpoints } from '@/theme';
import { entryLabel, entryOf, type Entry } from '../entries';
import { refreshSubmissions, submissionQuery } from '../queries';
import { TakeStatus } from '../take-status';
import { claimTitle, formatMoment } from '../wording';
import { DeleteEntry, Requeue, SendOrDiscard } from './entry-actions';
import { EntryVideo } from './entry-video';
import { Headline } from './headline';
import { Timeline } from './timeline';
import { deservesConfetti, Verdict } from './verdict';

function Status({ entry, isUploading }: { entry: Entry; isUploading: boolean }): ReactNode {
  const { take, submission } = entry;
  if (!take) return submission && <Verdict submission={submission} />;
  const title = entryLabel(entry, isUploading);
  if (take.stage === 'undecided') {
    const message = 'The take is complete and safe on this device. Sending it uses a try.';
    return <Headline verdict="waiting" title={title} message={message} />;
  }
  return (
    <>
      <Headline verdict="waiting" title={title} />
      <TakeStatus take={take} />
    </>
  );
}

function Details({ entry }: { entry: Entry }): ReactNode {
  const { id, plates, take, submission } = entry;
  const { unit } = useMe().user;
  const { desk } = useBreakpoints();
  const now = useNow();
  const isUploading = useUploadProgress((byId) => byId[id] !== undefined);
  const isUndecided = take?.stage === 'undecided';
  const canDelete = take ? !isUndecided : submission?.canDelete;
  const Halves = desk ? Row : Column;

  return (
    <>
      <Screen
        title={claimTitle(entry, unit)}
        subtitle={`Filmed ${formatMoment(entry.recordedAt)}`}
        back="/submissions"
        width={desk ? 'dashboard' : 'form'}
        actions={canDelete && <DeleteEntry entry={entry} />}
        onRefresh={refreshSubmissions}
        footer={
          (isUndecided && <SendOrDiscard take={take} />) ||
          (submission?.canRequeue && <Requeue submission={submission} />)
        }
      >
        <Halves gap="lg" style={desk && styles.halves}>
          <Column gap="lg" grow={desk}>
            <Card>
              <Column gap="lg">
                <Status entry={entry} isUploading={isUploading} />
              </Column>
            </Card>
            {!desk && <EntryVideo entry={entry} />}
            <Card>
              <Timeline entry={entry} isUploading={isUploading} />
            </Card>
          </Column>
          <Column gap="lg" grow={desk}>
            {desk && <EntryVideo entry={entry} />}
            {plates && (
              <Card>
                <Barbell load={plates} />
                <PlateList load={plates} />
              </Card>
            )}
          </Column>
        </Halves>
      </Screen>
      {submission && deservesConfetti(submission, now) && <Confetti />}
    </>
  );
}

export function SubmissionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const takes = useTakes();
  const take = takes?.find((held) => held.id === id);
  const query = useQuery({ ...submissionQuery(id), enabled: takes !== undefined && !take });
  const isGone = !take && query.error instanceof ApiError && !query.error.isTransient;
  const entry = takes && !isGone && entryOf(take, query.data);
  if (entry) return <Details entry={entry} />;

  return (
    <Screen title="Submission" back="/submissions" width="form">
      {isGone || take ? (
        <EmptyState
          icon="help-circle-outline"
          title="No such submission"
          message="It was deleted, or it belongs to another account."
          action={{
            label: 'See your submissions',
            onPress: () => router.dismissTo('/submissions'),
          }}
        />
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ halves: { alignItems: 'flex-start' } });
