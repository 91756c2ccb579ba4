import * as takes from '../../apps/api/test/support/takes';
import type { Person } from './people';

const caller = (person: Person) => ({ url: person.server.url, token: person.session.token });

export const { videoFor } = takes;

export function submitTake(lifter: Person, kind?: string, kg?: number, chosen?: object) {
  return takes.submitTake(caller(lifter), kind, kg, chosen);
}

export function decideTake(judge: Person, id: string, decision?: object) {
  return takes.decideTake(caller(judge), id, decision);
}

export function verifyTake(lifter: Person, judge: Person, kind?: string, kg?: number) {
  return takes.verifyTake(caller(lifter), caller(judge), kind, kg);
}

export function verifyAll(
  lifter: Person,
  judge: Person,
  kg?: Parameters<typeof takes.verifyAll>[2],
) {
  return takes.verifyAll(caller(lifter), caller(judge), kg);
}
