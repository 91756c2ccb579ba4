import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { daysLeft, type ApprovalEffect } from '@vpr/shared/scoring';
import { isLift, KIND_LABELS, type SubmissionKind } from '@vpr/shared/submissions';
import { formatWeight } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { api, useNow } from '@/api';
import { Card, Column, Notice, SectionHeader, Text } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { StandingChange } from '@/features/submissions/standing-change';
import { stillNeeded } from '@/features/submissions/still-needed';

interface PassPreviewProps {
  kind: SubmissionKind;
  kg: number;
}

function NoGainWarning({ kind, kg }: PassPreviewProps): ReactNode {
  const { user, records } = useMe();
  const now = new Date(useNow());
  const record = records[kind];
  if (!isLift(kind) || !record || record.lapsed || kg > record.kg) return null;

  const days = daysLeft(new Date(record.expiresAt), now);
  const lapses = `lapses in ${days} ${days === 1 ? 'day' : 'days'}`;
  return (
    <Notice
      tone="caution"
      title={`This would not beat your ${formatWeight(record.kg, user.unit)}`}
      message={
        kg === record.kg
          ? `It uses a try, and only renews your record, which ${lapses}.`
          : `It uses a try, and counts only once your record ${lapses}.`
      }
    />
  );
}

function RankedPreview({ kind, kg }: PassPreviewProps): ReactNode {
  const { data, isPlaceholderData, isPaused, error } = useQuery({
    queryKey: ['pass-preview', kind, kg],
    queryFn: ({ signal }) =>
      api.get<ApprovalEffect>('/rankings/preview', { params: { kind, kg }, signal }),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { persist: false },
  });

  if (isPaused || error) {
    return <Text color="muted">The preview needs the server. You can film without it.</Text>;
  }
  if (!data?.after) return <Text color="muted">Working out your score…</Text>;
  return (
    <Column aria-busy={isPlaceholderData} style={isPlaceholderData && styles.stale}>
      <StandingChange before={data.before} after={data.after} />
    </Column>
  );
}

/** What a white light would do, shown before a try is spent on it. */
export function PassPreview({ kind, kg }: PassPreviewProps): ReactNode {
  const missing = stillNeeded(useMe().records, kind);
  return (
    <Column gap="sm">
      <SectionHeader title="If it passes" />
      <NoGainWarning kind={kind} kg={kg} />
      <Card>
        {missing ? (
          <Text color="muted">{`Your ${KIND_LABELS[kind].toLowerCase()} would be verified. ${missing}`}</Text>
        ) : (
          <RankedPreview kind={kind} kg={kg} />
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ stale: { opacity: 0.6 } });
