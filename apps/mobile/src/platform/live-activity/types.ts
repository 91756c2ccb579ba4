export interface WorkoutCard {
  title: string;
  detail: string;
  /** Milliseconds since the epoch, while a rest runs. */
  restEndsAt: number | null;
  /** The share of planned sets that are done, from 0 to 1. */
  progress: number;
  /** The route that a tap opens. */
  href: string;
}

/** The workout's place on the lock screen. Calls must not overlap. */
export interface LiveActivity {
  /** Puts the card up, or changes the one that is up, even if an earlier launch put it there. */
  show(card: WorkoutCard): Promise<void>;
  end(): Promise<void>;
}
