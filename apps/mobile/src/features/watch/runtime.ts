import { withTrainingLog } from '@/features/workout/log-handle';
import { watchPort } from '@/platform/watch';
import { useWatch } from './store';

const warn = (error: unknown): void => console.warn('Watch link:', error);

/** The link's code loads with the log, which a browser opens only when it needs it. */
export function start(userId: string): () => void {
  const stopStatus = watchPort.onStatus((status) => useWatch.setState({ status }));
  const stopLink = withTrainingLog(userId, (log) => {
    const started = import('./link/keep-linked').then(({ keepLinked }) => keepLinked(log, warn));
    started.catch(warn);
    return () => void started.then((stop) => stop(), warn);
  });

  return () => {
    stopLink();
    stopStatus();
  };
}
