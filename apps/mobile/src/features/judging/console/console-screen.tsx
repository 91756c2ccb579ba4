import { nameClaim } from '@vpr/shared/judging';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { Button, goBack, Loaded, Notice, Screen } from '@/components/ui';
import { space, useBreakpoints } from '@/theme';
import { Evidence } from '../evidence/evidence';
import { JudgesOnly } from '../judges-only';
import { KeysHelp } from '../keys/keys-help';
import { useCommands } from '../keys/use-commands';
import type { PlayerHandle } from '../player/review-player';
import { markSkipped, usePreferences } from '../preferences';
import { useCase } from '../queries';
import { QueueList } from '../queue/queue-list';
import { useQueue } from '../queue/use-queue';
import { editDraft } from '../verdict/drafts';
import { FailedVerdicts } from '../verdict/failed-verdicts';
import { UndoBar } from '../verdict/undo-bar';
import { VerdictFooter, VerdictPanel } from '../verdict/verdict-panel';
import { BetweenItems } from './between-items';
import { DeskLayout, PhoneLayout } from './console-layout';
import { useClaim } from './use-claim';
import { useSitting } from './use-sitting';
import { Viewing } from './viewing';

const leave = (): void => goBack('/judge');

export function ConsoleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <JudgesOnly>
      <Console firstId={id} />
    </JudgesOnly>
  );
}

function Console({ firstId }: { firstId: string }): ReactNode {
  const { wide } = useBreakpoints();
  const player = useRef<PlayerHandle>(null);
  const scroller = useRef<ScrollView>(null);
  const sitting = useSitting(firstId);
  const queue = useQueue();
  const skipped = usePreferences((preferences) => preferences.skipped);
  const caseQuery = useCase(sitting.id);

  const items = queue.data?.items ?? [];
  const isOpen = sitting.status === 'open';
  const isBetween = sitting.status === 'drained' || sitting.status === 'stalled';
  const item = isBetween ? undefined : caseQuery.data;
  const heldBy = items.find(({ id }) => id === sitting.id)?.heldBy;
  const rival = heldBy && !heldBy.isMe ? heldBy.handle : undefined;
  const refusal = useClaim(sitting.id, useIsFocused() && isOpen, rival);
  const upcoming = items.find(
    ({ id, heldBy }) => id !== sitting.id && !heldBy && !skipped.includes(id),
  );

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [sitting.id]);

  function look(seconds?: number): void {
    if (seconds !== undefined) player.current?.showMoment(seconds);
    if (!wide) scroller.current?.scrollTo({ y: 0 });
  }

  function skip(): void {
    if (!isOpen) return;
    // Or one stray Enter would give that verdict when the item returns.
    editDraft(sitting.id, { choice: null });
    markSkipped(sitting.id);
    sitting.advance();
  }
  useCommands({
    skip,
    release: leave,
    history: () => router.push('/judge/history'),
    evidence(key) {
      const element: HTMLElement | undefined = scroller.current?.getScrollableNode();
      element?.scrollBy(0, (key === 'PageUp' ? -0.8 : 0.8) * element.clientHeight);
    },
  });

  const Verdict = wide ? VerdictPanel : VerdictFooter;
  const verdict = item && (
    <Verdict item={item} canGive={isOpen && !refusal} player={player} onGiven={sitting.advance} />
  );
  const parts = {
    scroller,
    viewing: (
      <>
        {isBetween && <BetweenItems sitting={sitting} hasNext={upcoming !== undefined} />}
        {!isBetween && !item && <Loaded query={caseQuery}>{() => null}</Loaded>}
        <Viewing item={item} upcomingId={upcoming?.id} player={player} />
      </>
    ),
    overlay: <UndoBar onOpen={sitting.open} />,
    evidence: item && <Evidence item={item} onLook={look} />,
  };

  return (
    <Screen
      title={item ? nameClaim(item) : 'Judge'}
      subtitle={item && `@${item.lifter.handle}`}
      back={leave}
      width="full"
      scroll={false}
      footer={!wide && verdict}
      actions={
        <>
          {wide && <Button label="Release" variant="secondary" size="small" onPress={leave} />}
          <Button label="Skip" variant="secondary" size="small" disabled={!isOpen} onPress={skip} />
          <KeysHelp />
        </>
      }
      banner={
        <>
          <FailedVerdicts onOpen={sitting.open} />
          {item && refusal && (
            <Notice
              role="alert"
              tone="caution"
              title="You do not hold this item"
              message={refusal.message}
              action={{ label: 'Judge next', onPress: skip }}
              style={styles.notice}
            />
          )}
        </>
      }
    >
      {wide ? (
        <DeskLayout
          {...parts}
          verdict={verdict}
          queue={<QueueList queue={queue} openId={item?.id} onOpen={sitting.open} />}
        />
      ) : (
        <PhoneLayout {...parts} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginBottom: space.sm },
});
