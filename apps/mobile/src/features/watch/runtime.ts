import { withTrainingLog } from '@/features/workout/runtime';
import { watchPort } from '@/platform/watch';
import { PhoneLink } from './link/phone-link';
import { resumeStandIn } from './stand-in/resume';
import { hasWatchApp, useWatch } from './store';

export function start(userId: string): () => void {
  const stopStatus = watchPort.onStatus((status) => useWatch.setState({ status }));

  const stopLink = withTrainingLog(userId, (log) => {
    let link: PhoneLink | undefined;
    // With no watch there is no link, and so no Health prompt either.
    const follow = (): void => {
      const wanted = hasWatchApp(useWatch.getState().status);
      if (wanted === (link !== undefined)) return;
      link?.stop();
      link = wanted
        ? new PhoneLink({
            log,
            port: watchPort,
            onPulse(pulse) {
              const latest = useWatch.getState().pulse;
              if (!latest || pulse.at > latest.at) useWatch.setState({ pulse });
            },
            onError: (error) => console.warn('Watch link:', error),
          })
        : undefined;
    };
    follow();
    const stops = [useWatch.subscribe(follow), resumeStandIn(log), () => link?.stop()];
    return () => stops.forEach((stop) => stop());
  });

  return () => {
    stopLink();
    stopStatus();
    useWatch.setState({ pulse: null });
  };
}
