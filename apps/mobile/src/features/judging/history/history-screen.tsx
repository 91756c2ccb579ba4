import { nameClaim, type HistoryEntry } from '@vpr/shared/judging';
import { KIND_LABELS } from '@vpr/shared/submissions';
import { format } from 'date-fns';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DecisionLights } from '@/components/decision-lights';
import {
  Button,
  EmptyState,
  goBack,
  ListRow,
  Loaded,
  RowGroup,
  Screen,
  SectionHeader,
  Tag,
} from '@/components/ui';
import { JudgesOnly } from '../judges-only';
import { useCommands } from '../keys/use-commands';
import { useHistory } from '../queries';
import { LIGHTS, nameVerdict } from '../wording';
import { OwnFigures } from './own-figures';

const leave = (): void => goBack('/judge');

export function JudgeHistoryScreen(): ReactNode {
  return (
    <JudgesOnly>
      <History />
    </JudgesOnly>
  );
}

function History(): ReactNode {
  const history = useHistory();
  useCommands({ release: leave, cancel: leave });

  return (
    <Screen title="Your verdicts" back="/judge" onRefresh={history.refetch}>
      <Loaded
        query={history}
        isEmpty={({ pages }) => pages[0]?.items.length === 0}
        empty={
          <EmptyState
            icon="time-outline"
            title="No verdicts yet"
            message="Every verdict that you give is listed here."
            action={{ label: 'Go to the queue', onPress: leave }}
          />
        }
      >
        {({ pages }) => (
          <>
            <OwnFigures />
            <SectionHeader title="Newest first" />
            <RowGroup>
              {pages.flatMap(({ items }) =>
                items.map((entry) => <VerdictRow key={entry.id} entry={entry} />),
              )}
            </RowGroup>
            {history.hasNextPage && (
              <Button
                label="Show older"
                variant="plain"
                busy={history.isFetchingNextPage}
                onPress={() => void history.fetchNextPage()}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function VerdictRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { submission, kind, note } = entry;
  const title = submission
    ? `${nameClaim({ kind, ...submission })} by @${submission.handle}`
    : `${KIND_LABELS[kind]} by a deleted account`;
  const when = format(entry.decidedAt, 'd MMM, HH:mm');
  return (
    <ListRow
      leading={<DecisionLights verdict={LIGHTS[entry.verdict]} lamps={1} size={18} />}
      title={title}
      subtitle={`${nameVerdict(entry)} · ${when}${note ? `\n“${note}”` : ''}`}
      trailing={entry.reversed ? <Tag label="Reversed" tone="caution" /> : undefined}
      onPress={
        submission
          ? () => router.push({ pathname: '/judge/[id]', params: { id: submission.id } })
          : undefined
      }
    />
  );
}
