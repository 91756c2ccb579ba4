import { toKg } from '@vpr/shared/weights';

export interface ExpectedSet {
  workoutId: string;
  weightKg: number;
  reps: number;
  done: boolean;
}

/** A tap as the lifter saw it. */
export interface Tap {
  setId: string;
  weight: number;
  unit: string;
  reps: number;
}

/** What the phone's log ought to hold, worked out from the rules in docs/watch.md alone. */
export class ExpectedLog {
  readonly sets = new Map<string, ExpectedSet>();
  /** Taps in the order made, until each reaches the phone. */
  readonly tapsUnderWay: Tap[] = [];
  private readonly eventsSeen = new Set<string>();

  constructor(private readonly count: (what: string) => void) {}

  /** The phone has been given this report and has had every chance to store it. */
  delivered(text: string) {
    const { watchId, events } = JSON.parse(text);
    for (const { eventId, setDone } of events) {
      const key = `${watchId} ${eventId}`;
      if (!setDone || this.eventsSeen.has(key)) continue;
      this.eventsSeen.add(key);
      this.arrived(setDone);
    }
  }

  private arrived({ setId, correctedWeight, correctedReps }) {
    const tap = this.tapsUnderWay.shift();
    if (tap?.setId !== setId) throw new Error(`A tap on ${setId} arrived, not ${tap?.setId}.`);

    const set = this.sets.get(setId);
    if (!set) return this.count('taps on a deleted set');
    if (set.done) return this.count('taps on a ticked set');
    set.done = true;
    if (correctedWeight) set.weightKg = toKg(tap.weight, tap.unit as 'kg' | 'lb');
    if (correctedReps || set.reps === 0) set.reps = tap.reps;
    this.count('taps stored');
  }
}
