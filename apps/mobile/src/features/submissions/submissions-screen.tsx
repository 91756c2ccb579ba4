import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  EmptyState,
  FigureStrip,
  IconButton,
  Loaded,
  Notice,
  Screen,
  SectionHeader,
} from '@/components/ui';
import { useMe } from '@/features/account/me';
import { useTakes } from '@/features/uploads/take-store';
import { isOpen, mergeEntries, type Entry } from './entries';
import { EntryCard } from './entry-card';
import { refreshSubmissions, submissionsQuery } from './queries';
import { useTriesLeft } from './waiting';
import { formatDay } from './wording';

function Allowance(): ReactNode {
  const { quota } = useMe();
  return (
    <FigureStrip
      figures={[
        { label: 'Tries left', value: useTriesLeft('squat'), unit: `of ${quota.prTriesLimit}` },
        {
          label: 'Weigh-ins',
          value: useTriesLeft('bodyweight'),
          unit: `of ${quota.weighInsLimit}`,
        },
        { label: 'Resets', value: formatDay(quota.resetsAt) },
      ]}
    />
  );
}

function Section({ title, entries }: { title: string; entries: Entry[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeader title={title} />
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
    </Column>
  );
}

const record = () => router.push('/record');

export function SubmissionsScreen(): ReactNode {
  const list = useInfiniteQuery(submissionsQuery);
  const takes = useTakes();
  const entries = mergeEntries(takes ?? [], list.data?.pages.flatMap(({ items }) => items) ?? []);
  const needsAttention = (entry: Entry) => isOpen(entry) || entry.take !== undefined;

  return (
    <Screen
      title="Submissions"
      back="/"
      actions={<IconButton icon="videocam" label="Record PR" onPress={record} />}
      onRefresh={refreshSubmissions}
    >
      <Allowance />
      <Section title="In progress" entries={entries.filter(needsAttention)} />
      <Loaded
        query={list}
        isEmpty={() => takes !== undefined && entries.length === 0}
        empty={
          <EmptyState
            icon="videocam-outline"
            title="Nothing submitted yet"
            message="Film a lift or a weigh-in, and follow it here to the judge’s verdict."
            action={{ label: 'Record your first PR', onPress: record }}
          />
        }
      >
        {() => <Section title="Decided" entries={entries.filter((e) => !needsAttention(e))} />}
      </Loaded>
      {list.data && list.error && <Notice tone="danger" message={list.error.message} />}
      {list.hasNextPage && (
        <Button
          label="Show older"
          variant="secondary"
          busy={list.isFetchingNextPage}
          onPress={() => void list.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
