import type { Pulse } from '@vpr/shared/watch';
import type { TrainingLog } from '@/features/workout/log/training-log';
import { watchPort } from '@/platform/watch';
import { resumeStandIn } from '../stand-in/resume';
import { hasWatchApp, useWatch } from '../store';
import { PhoneLink } from './phone-link';

/** Runs the link while a watch has the app. With none, nothing is sent and Health is never asked. */
export function keepLinked(log: TrainingLog, onError: (error: unknown) => void): () => void {
  let link: PhoneLink | null = null;

  function follow(): void {
    const wanted = hasWatchApp(useWatch.getState().status);
    if (wanted === (link !== null)) return;
    link?.stop();
    link = wanted ? new PhoneLink({ log, port: watchPort, onPulse, onError }) : null;
  }

  follow();
  const stopFollowing = useWatch.subscribe(follow);
  const stopStandIn = resumeStandIn(log, onError);
  return () => {
    stopFollowing();
    stopStandIn();
    link?.stop();
    useWatch.setState({ pulse: null });
  };
}

function onPulse(pulse: Pulse): void {
  const latest = useWatch.getState().pulse;
  if (!latest || pulse.at > latest.at) useWatch.setState({ pulse });
}
