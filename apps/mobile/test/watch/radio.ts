export type Random = ReturnType<typeof seeded>;

/** A linear congruential generator, so that a seed replays a run exactly. */
export function seeded(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const between = (low: number, high: number) => low + Math.floor(next() * (high - low + 1));
  return {
    between,
    chance: (probability: number) => next() < probability,
    pick: <T>(choices: readonly T[]): T => choices[between(0, choices.length - 1)],
  };
}

interface Message {
  to: 'phone' | 'watch';
  text: string;
  dueAt: number;
}

/** Drops, repeats and delays messages, and so reorders them, unless it is `clear`. */
export class Radio {
  clear = false;
  inReach = true;
  private air: Message[] = [];

  constructor(
    private readonly random: Random,
    private readonly count: (what: string) => void,
  ) {}

  send(to: Message['to'], text: string, now: number) {
    if (this.clear) return void this.air.push({ to, text, dueAt: now + 20 });
    // Out of reach, only the odd queued transfer gets through.
    if (this.random.chance(this.inReach ? 0.15 : 0.95)) return this.count('messages dropped');
    const copies = this.random.chance(0.15) ? 2 : 1;
    if (copies > 1) this.count('messages repeated');
    for (let copy = 0; copy < copies; copy++) {
      const isLate = !this.inReach || this.random.chance(0.2);
      if (isLate) this.count('messages delayed');
      this.air.push({ to, text, dueAt: now + this.random.between(10, isLate ? 300_000 : 400) });
    }
  }

  /** Takes the first message due by `time`. */
  take(time: number): Message | undefined {
    const dueAt = Math.min(time, ...this.air.map((message) => message.dueAt));
    const index = this.air.findIndex((message) => message.dueAt === dueAt);
    if (index < 0) return undefined;
    const [message] = this.air.splice(index, 1);
    if (this.air.slice(0, index).some(({ to }) => to === message.to)) {
      this.count('messages reordered');
    }
    return message;
  }
}
