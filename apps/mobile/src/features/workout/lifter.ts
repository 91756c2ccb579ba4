import type { Me } from '@vpr/shared/me';
import type { Lifter } from './log/ledger';

export function lifterOf(me: Me | undefined): Lifter {
  return { unit: me?.user.unit ?? 'kg', verifiedBodyweightKg: me?.records.bodyweight?.kg ?? null };
}
