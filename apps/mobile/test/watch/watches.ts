import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { readMessage, snapshotMessageSchema, type WatchWorkout } from '@vpr/shared/watch';
import * as core from '@/features/watch/stand-in/core';

/** An `Input` of the Swift core, as its coder spells it. */
export type Input = Record<string, Record<string, unknown>>;

export interface Request {
  now: number;
  input: Input;
  restart?: 'crash' | 'reinstall';
}

export interface Answer {
  sent: string[];
  /** Whether this input marked a set done. */
  tapped: boolean;
  workout?: WatchWorkout;
  /** The figures on the face. */
  set?: { id: string; weight: number; unit: string; reps: number };
  restSecondsLeft?: number;
  summary?: { sets: number; average: number | null };
  eventsWaiting: number;
  sessions: string[];
}

export type Watch = (request: Request) => Promise<Answer>;

/** The compiled Swift core, as a process. */
export function startSwiftWatch([command, ...args]: string[]) {
  const child = spawn(command, args, { stdio: ['pipe', 'pipe', 'inherit'] });
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  const watch: Watch = async (request) => {
    child.stdin.write(`${JSON.stringify(request)}\n`);
    const line = await lines.next();
    if (line.done) throw new Error(`The Swift core died on ${JSON.stringify(request)}`);
    const { face, haptics, ...answer } = JSON.parse(line.value);
    const { set, rest } = face.active?._0 ?? {};
    const ended = face.ended?._0;
    const [minutes, seconds] = rest?.clock.text.split(':').slice(-2).map(Number) ?? [];
    return {
      ...answer,
      tapped: haptics.includes('setDone'),
      set: set && { ...set, weight: Number(set.weight.text), reps: Number(set.reps.text) || 0 },
      restSecondsLeft: rest && (rest.isOver ? 0 : minutes * 60 + seconds),
      summary: ended && {
        sets: Number(ended.sets.text),
        average: Number(ended.average.text) || null,
      },
    };
  };

  async function stop() {
    child.stdin.end();
    if (child.exitCode === null) await once(child, 'exit');
  }
  return { watch, stop };
}

/** The stand-in of local mode, which reports after every input. */
export function standInWatch(): Watch {
  let state = core.newStandIn(randomUUID());

  return async ({ now, input, restart }) => {
    if (restart === 'reinstall') state = core.newStandIn(randomUUID());
    if (restart === 'crash') state = JSON.parse(JSON.stringify(state));
    const before = state;
    const [[kind, detail]] = Object.entries<Record<string, never>>(input);
    const actions = {
      received: () => core.accept(state, readMessage(snapshotMessageSchema, detail._0)!),
      heartRate: () => core.recordPulse(state, { bpm: detail.bpm, at: now }),
      done: () => core.completeSet(state, detail.setId, now),
      turnWeight: () => core.turnWeight(state, detail.steps),
      turnReps: () => core.turnReps(state, detail.steps),
      stepRest: () => core.stepRest(state, detail.steps, now),
      skipRest: () => core.skipRest(state, now),
    };
    state = actions[kind]?.() ?? state;

    const workout = core.workoutOf(state);
    const ended = core.summaryOf(state);
    return {
      sent: kind === 'received' ? [] : [JSON.stringify(core.reportOf(state))],
      tapped: kind === 'done' && state !== before,
      workout,
      set: core.setOf(state),
      restSecondsLeft: workout?.rest && Math.max(Math.ceil((workout.rest.endsAt - now) / 1000), 0),
      summary: ended && { sets: ended.setsDone, average: core.averageOf(state) ?? null },
      eventsWaiting: state.outbox.length,
      sessions: [],
    };
  };
}
