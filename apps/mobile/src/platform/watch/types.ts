export type WatchStatus =
  /** Android, or a browser with no stand-in. */
  | 'unsupported'
  | 'unpaired'
  | 'not-installed'
  /** Paired and installed, but the watch app is closed or too far away. */
  | 'out-of-reach'
  | 'in-reach';

/** Carries text to and from the watch. It may lose, repeat or reorder any of it. */
export interface WatchPort {
  /** Calls back with the status, soon and whenever it may have changed. */
  onStatus(listener: (status: WatchStatus) => void): () => void;
  onMessage(listener: (text: string) => void): () => void;
  /** At once if the watch is in reach; otherwise it gets the last text sent when it next can. */
  send(text: string): void;
  /** Launches the watch app. */
  wake(): Promise<void>;
}
