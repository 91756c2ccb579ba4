/** The twin of `Rules` in the watch's Swift core. fixtures.json keeps the two equal. */
export const WATCH_RULES = {
  version: 1,
  restStepMs: 15_000,
  pulseStaleMs: 10_000,
  heartbeatMs: 5_000,
  doubleTapMs: 1_000,
  averageEveryMs: 60_000,
  eventsPerReport: 100,
  lowestBpm: 30,
  highestBpm: 240,
} as const;
