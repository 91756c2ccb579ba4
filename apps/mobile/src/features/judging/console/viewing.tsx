import type { Case } from '@vpr/shared/judging';
import type { ReactNode, Ref } from 'react';
import { EmptyState } from '@/components/ui';
import { WeighInVideo } from '../evidence/weigh-in-video';
import { useCommands } from '../keys/use-commands';
import { ReviewPlayer, type PlayerHandle } from '../player/review-player';
import { toggleComparing, usePreferences } from '../preferences';
import { useCase } from '../queries';

interface ViewingProps {
  item: Case | undefined;
  /** The item that will most likely be next. It is loaded ahead, but not claimed. */
  upcomingId: string | undefined;
  player: Ref<PlayerHandle>;
}

export function Viewing({ item, upcomingId, player }: ViewingProps): ReactNode {
  const comparing = usePreferences((preferences) => preferences.comparing);
  const { data: upcoming } = useCase(upcomingId);
  useCommands({ weighIn: toggleComparing });

  // One keyed list, so that the upcoming player keeps its loaded video when its turn comes.
  return [item, upcoming].map((each) => {
    if (!each) return null;
    const standby = each !== item;
    if (!each.video) {
      return standby ? null : (
        <EmptyState key={each.id} icon="videocam-off-outline" title="The video has been deleted" />
      );
    }
    return (
      <ReviewPlayer
        key={each.id}
        ref={standby ? undefined : player}
        id={each.id}
        video={each.video}
        standby={standby}
        beside={comparing && each.weighIn && <WeighInVideo id={each.weighIn.id} />}
      />
    );
  });
}
