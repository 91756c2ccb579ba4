import { EXPIRY_EXPLANATIONS, REASON_LABELS, type Submission } from '@vpr/shared/submissions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DecisionLights } from '@/components/decision-lights';
import { ListRow, RowGroup, Tag } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { useUploadProgress } from '@/features/uploads/take-store';
import { space, type Tone } from '@/theme';
import { entryLabel, verdictOf, type Entry } from './entries';
import { TakeStatus } from './take-status';
import { claimTitle, formatDay } from './wording';

function toneOf({ state, take }: Entry): Tone | 'muted' {
  if (state === 'approved') return 'good';
  if (state === 'rejected' || take?.stage === 'refused') return 'danger';
  if (state === 'expired' || take?.stage === 'undecided') return 'caution';
  return 'muted';
}

function detailOf({ rejectReason, expiryCause, queuePlace }: Submission): string | null {
  if (rejectReason) return REASON_LABELS[rejectReason];
  if (expiryCause) return EXPIRY_EXPLANATIONS[expiryCause];
  return queuePlace ? `#${queuePlace.toLocaleString()} in the queue` : null;
}

export function EntryCard({ entry }: { entry: Entry }): ReactNode {
  const { id, take, submission } = entry;
  const { unit } = useMe().user;
  const isUploading = useUploadProgress((byId) => byId[id] !== undefined);
  const detail = !take && submission && detailOf(submission);

  return (
    <RowGroup>
      <ListRow
        leading={<DecisionLights verdict={verdictOf(entry)} lamps={1} size={20} />}
        title={claimTitle(entry, unit)}
        subtitle={[formatDay(entry.recordedAt), detail].filter(Boolean).join(' · ')}
        trailing={
          <Tag label={entryLabel(entry, isUploading)} tone={toneOf(entry)} style={styles.tag} />
        }
        onPress={() => router.push(`/submissions/${id}`)}
        style={styles.row}
      />
      {take && take.stage !== 'undecided' && (
        <View style={styles.status}>
          <TakeStatus take={take} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 68 },
  tag: { alignSelf: 'center' },
  status: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
