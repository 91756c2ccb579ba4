/** Touch cues, named for what happened. None is awaited and none throws. */
export interface Haptics {
  /** A choice changed. */
  select(): void;
  /** Something was added, or a countdown is in its last seconds. */
  tap(): void;
  /** A set was logged, rest ended or a lift passed. */
  success(): void;
  /** A workout or a take was finished. */
  finish(): void;
  /** Something is about to be deleted. */
  warn(): void;
  /** Something was refused. */
  refuse(): void;
}
