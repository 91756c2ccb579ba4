import { reportSchema, snapshotMessageSchema } from '@vpr/shared/watch';
import { describe, expect, test, vi } from 'vitest';
import { setsOf } from '@/db/history';
import { MemoryDisk } from '../../../../test/support/memory-disk';
import { logSets, openLog, planned } from '../../../../test/support/training-device';
import { PhoneLink } from './phone-link';

const START = Date.UTC(2027, 0, 4, 17);

async function openPhone(disk = new MemoryDisk(), clock = { now: START }) {
  const log = await openLog({ now: () => clock.now }, disk);
  const sent: ReturnType<typeof snapshotMessageSchema.parse>[] = [];
  const [wake, onPulse, onError] = [vi.fn(async () => {}), vi.fn(), vi.fn()];
  let hear;
  const send = (text) => sent.push(snapshotMessageSchema.parse(JSON.parse(text)));
  const onMessage = (listener) => ((hear = listener), () => {});
  const link = new PhoneLink({ log, port: { send, wake, onMessage }, onPulse, onError });

  async function settle(text?: string) {
    if (text !== undefined) hear(text);
    await new Promise(setImmediate);
    await link.settled();
    return sent.at(-1)!;
  }
  function report(fields = {}) {
    const seen = sent.at(-1)?.number ?? 0;
    const message = reportSchema.parse({ version: 1, watchId: 'w', seen, events: [], ...fields });
    return settle(JSON.stringify(message));
  }
  return { log, disk, clock, sent, wake, onPulse, onError, settle, report };
}

/** A minute into squats: 100×5 done, and two more planned. */
async function training() {
  const phone = await openPhone();
  const workoutId = await phone.log.active.start();
  await logSets(phone.log, 'squat', [[100, 5]]);
  await phone.log.active.addSet('squat');
  await phone.log.active.addSet('squat');
  await phone.settle();
  phone.clock.now += 60_000;

  const [first, second, third] = planned(phone.log).map(({ id }) => id);
  const event = (eventId, change, at = phone.clock.now) => ({ eventId, workoutId, at, ...change });
  const tap = (eventId, setId, crown = {}, at?) =>
    event(eventId, { setDone: { setId, reps: 5, ...crown } }, at);
  return { ...phone, workoutId, first, second, third, event, tap };
}

describe('a tap', () => {
  test('earns its label, starts its rest from when it was made, and is confirmed', async () => {
    const { report, tap, second } = await training();
    const answer = await report({ events: [tap(1, second, { correctedReps: 6 }, START + 30_000)] });
    expect(answer.stored).toEqual({ w: 1 });
    expect(answer.workout).toMatchObject({
      setsDone: 2,
      label: 'Absolute PR',
      rest: { afterSetId: second, endsAt: START + 150_000 },
    });
  });

  test('repeated after an untick and a restart, stays unticked', async () => {
    const { log, disk, clock, report, tap, second } = await training();
    const before = await report({ events: [tap(1, second)] });
    await log.active.untick(second);

    const restarted = await openPhone(disk, clock);
    const answer = await restarted.report({ events: [tap(1, second)] });
    expect(answer.workout?.setsDone).toBe(1);
    expect(answer.number).toBeGreaterThan(before.number);
    expect(restarted.wake).not.toHaveBeenCalled();
  });

  test('that cannot be stored is not confirmed', async () => {
    const { disk, report, settle, tap, second, onError } = await training();
    disk.full = true;
    await report({ events: [tap(1, second)] });
    expect(await settle()).toMatchObject({ stored: {}, workout: { setsDone: 1 } });
    expect(onError).toHaveBeenCalledOnce();

    disk.full = false;
    const answer = await report({ events: [tap(1, second)] });
    expect(answer).toMatchObject({ stored: { w: 1 }, workout: { setsDone: 2 } });
  });

  test('on a ticked, deleted or unknown set changes nothing, and is confirmed', async () => {
    const { log, report, tap, first, second } = await training();
    await log.active.deleteSet(second);
    const before = log.snapshot();
    const events = [tap(1, first, { correctedReps: 9 }), tap(2, second), tap(3, 'unknown')];
    expect((await report({ events })).stored).toEqual({ w: 3 });
    expect(log.snapshot()).toEqual(before);
  });

  test('that arrives after the finish joins the finished workout', async () => {
    const { log, clock, report, tap, second, workoutId } = await training();
    await log.active.finish();
    const endedAt = clock.now;
    clock.now += 600_000;

    const answer = await report({ events: [tap(1, second)] });
    expect(answer.ended).toEqual({ id: workoutId, outcome: 'finished', endedAt, setsDone: 2 });
    const sets = await log.ledger.read((sql) => setsOf(sql, [workoutId]));
    expect(sets.find(({ id }) => id === second)?.completedAt).toBe(new Date(endedAt).toISOString());
  });
});

test('a change to a rest that is over leaves the running one alone', async () => {
  const { log, report, event, first, second } = await training();
  await log.active.tick(second);
  const { rest } = log.snapshot()!;
  await report({ events: [event(1, { rest: { afterSetId: first } })] });
  expect(log.snapshot()?.rest).toEqual(rest);
});

test('a late average is kept, unless it counts readings from after the finish', async () => {
  const { log, clock, report, event, workoutId } = await training();
  await log.active.finish();
  const events = [event(1, { average: 131 }), event(2, { average: 90 }, clock.now + 600_000)];
  await report({ events });
  expect((await log.findWorkout(workoutId))?.avgHeartRate).toBe(131);
});

test('each new workout wakes the watch once, and a discard is told as one', async () => {
  const { log, wake, settle, workoutId } = await training();
  expect(wake).toHaveBeenCalledOnce();
  await log.active.discard();
  expect((await settle()).ended).toMatchObject({ id: workoutId, outcome: 'discarded' });
  await log.active.start();
  await settle();
  expect(wake).toHaveBeenCalledTimes(2);
});

test('a pulse from a watch in step costs no snapshot and no statement', async () => {
  const { disk, clock, sent, report, onPulse } = await training();
  const before = [sent.length, disk.statements.length];
  await report({ pulse: { bpm: 140, at: clock.now } });
  expect(onPulse).toHaveBeenCalledWith({ bpm: 140, at: clock.now });
  expect([sent.length, disk.statements.length]).toEqual(before);
});

test('a reinstalled phone overtakes the number that the watch has seen', async () => {
  const { report } = await openPhone();
  expect((await report({ seen: 7_000 })).number).toBe(7_001);
});

test('unreadable messages are passed over', async () => {
  const { sent, settle, onError } = await training();
  const before = sent.length;
  for (const text of ['', '{', '{"version":2,"watchId":"w","seen":0,"events":[]}'])
    await settle(text);
  expect(sent).toHaveLength(before);
  expect(onError).not.toHaveBeenCalled();
});
