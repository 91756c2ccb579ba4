import { randomUUID } from 'node:crypto';
import { subscriptions } from '../../src/modules/billing/billing.tables';
import { ok } from '../support/client';

/** PR tries and weigh-ins left. */
export async function triesOf(lifter) {
  const { quota } = await ok(lifter.get('/me'));
  return [quota.prTriesLeft, quota.weighInsLeft];
}

export async function grantPro(server, lifter, until) {
  await server.db
    .insert(subscriptions)
    .values({ id: randomUUID(), userId: lifter.id, accessUntil: new Date(until) });
}
