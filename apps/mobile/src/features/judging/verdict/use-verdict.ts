import { nameClaim, type Case } from '@vpr/shared/judging';
import { REASONS_BY_KIND } from '@vpr/shared/submissions';
import type { RefObject } from 'react';
import { useMe } from '@/features/account/me';
import { haptics } from '@/platform/haptics';
import { useCommands } from '../keys/use-commands';
import type { PlayerHandle } from '../player/review-player';
import { draftOf, editDraft, toDecision, type Choice } from './drafts';
import { give } from './outbox';

export interface VerdictControls {
  item: Case;
  /** False while the judge does not hold the claim. A note can still be typed. */
  canGive: boolean;
  choose: (choice: Choice | null) => void;
  toggleFrame: () => void;
  confirm: () => void;
}

export interface VerdictContext {
  item: Case;
  canGive: boolean;
  player: RefObject<PlayerHandle | null>;
  onGiven: () => void;
}

const UNSEEN = 'A video cannot be approved until it plays. If it will not, skip it or void it.';

/** A verdict takes two steps, by touch or by key: choose it, then give it. */
export function useVerdict({ item, canGive, player, onGiven }: VerdictContext): VerdictControls {
  const judgeId = useMe().user.id;
  const { id, kind } = item;

  function choose(choice: Choice | null): void {
    haptics.select();
    editDraft(id, { choice });
  }

  function toggleFrame(): void {
    const frame = player.current?.holdFrame() ?? null;
    editDraft(id, { frame: frame?.number === draftOf(id).frame?.number ? null : frame });
  }

  function confirm(): void {
    if (!canGive) return;
    const draft = draftOf(id);
    const outcome =
      draft.choice === 'approve' && !player.current?.isWatchable
        ? { fault: { field: 'choice' as const, message: UNSEEN } }
        : toDecision(kind, draft);
    if ('fault' in outcome) {
      haptics.refuse();
      return editDraft(id, outcome);
    }
    haptics.success();
    editDraft(id, { choice: null });
    give({ id, judgeId, title: `${nameClaim(item)} by @${item.lifter.handle}`, ...outcome });
    onGiven();
  }

  useCommands({
    approve: () => choose('approve'),
    reason: (key) => choose(REASONS_BY_KIND[kind][Number(key) - 1] ?? null),
    void: () => choose('void'),
    cancel: () => choose(null),
    markFrame: toggleFrame,
    confirm,
  });

  return { item, canGive, choose, toggleFrame, confirm };
}
