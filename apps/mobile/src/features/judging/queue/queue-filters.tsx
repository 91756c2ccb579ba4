import type { Queue } from '@vpr/shared/judging';
import { KIND_LABELS, SUBMISSION_KINDS } from '@vpr/shared/submissions';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Row } from '@/components/ui';
import { useCommands } from '../keys/use-commands';
import { setFilter, usePreferences } from '../preferences';

export function QueueFilters({ counts }: { counts: Queue['counts'] }): ReactNode {
  const { kind, overdue } = usePreferences((preferences) => preferences.filter);
  const toggleOverdue = (): void => setFilter({ overdue: overdue ? undefined : true });

  useCommands({
    filterKind: () =>
      setFilter({ kind: SUBMISSION_KINDS[kind ? SUBMISSION_KINDS.indexOf(kind) + 1 : 0] }),
    filterOverdue: toggleOverdue,
  });

  return (
    <Row wrap role="group" aria-label="Filters" style={styles.chips}>
      {SUBMISSION_KINDS.map((option) => (
        <Chip
          key={option}
          label={`${KIND_LABELS[option]} ${counts.byKind[option].toLocaleString()}`}
          selected={option === kind}
          onPress={() => setFilter({ kind: option === kind ? undefined : option })}
        />
      ))}
      <Chip
        icon="alarm"
        label={`Overdue ${counts.overdue.toLocaleString()}`}
        selected={overdue === true}
        onPress={toggleOverdue}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
