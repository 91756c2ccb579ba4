import { network } from '@/platform/network';
import { backoffMs } from './backoff';
import { isOnline, onConnectionChange, setOnline } from './connection';
import { send } from './transport';

const LONGEST_WAIT_MS = 10_000;

/** Asks the server whether it is there; the answer arrives as the connection's state. */
export async function checkConnection(): Promise<void> {
  await send({ url: '/health' }).catch(() => setOnline(false));
}

/** Checks whenever the network changes, and keeps checking while the server is away. */
export function watchConnection(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkLater(failures: number): void {
    clearTimeout(timer);
    if (isOnline()) return;
    timer = setTimeout(
      () => void checkConnection().then(() => checkLater(failures + 1)),
      backoffMs(failures, LONGEST_WAIT_MS),
    );
  }

  const stops = [
    network.onChange(() => void checkConnection()),
    onConnectionChange(() => checkLater(0)),
    () => clearTimeout(timer),
  ];
  checkLater(0);
  return () => stops.forEach((stop) => stop());
}
