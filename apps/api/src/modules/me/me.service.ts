import { Injectable } from '@nestjs/common';
import type { Profile } from '@vpr/shared/accounts';
import { COUNTRY_CHANGE_DAYS, countryLockedUntil, viewRecords } from '@vpr/shared/me';
import type { Me, Newcomer } from '@vpr/shared/me';
import { daysLeft } from '@vpr/shared/scoring';
import { Clock } from '../../core/clock';
import { Db } from '../../core/database/db';
import type { Account } from '../../core/http/access';
import { Refusal } from '../../core/refusal';
import { findLifterByHandle, saveProfile } from '../accounts/lifters.queries';
import { isProAt } from '../billing/entitlement.queries';
import type { Entrant } from '../standings/board';
import { StandingsService } from '../standings/standings.service';
import { QuotaService } from '../submissions/quota.service';
import { noteCountryChange, selectMoveHistory } from './moves.queries';

@Injectable()
export class MeService {
  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly standings: StandingsService,
    private readonly quota: QuotaService,
  ) {}

  async describe({ id, email, lifter }: Account): Promise<Me | Newcomer> {
    const now = this.clock.now();
    if (!lifter) {
      const quota = await this.quota.of(id);
      return {
        user: { id, email, handle: null },
        standing: null,
        records: viewRecords([], now),
        quota,
      };
    }

    const [{ standing, records }, quota, isPro, moves] = await Promise.all([
      this.standings.of(lifter),
      this.quota.of(id),
      isProAt(this.db, id, now),
      selectMoveHistory(this.db, id),
    ]);
    const user = {
      ...lifter,
      email,
      isPro,
      createdAt: lifter.createdAt.toISOString(),
      sexCategoryLocked: moves.hasHadApproval,
      countryLockedUntil: countryLockedUntil(moves.countryChangedAt, now)?.toISOString() ?? null,
    };
    return { user, standing, records, quota };
  }

  async saveProfile(account: Account, profile: Profile): Promise<Me | Newcomer> {
    const lifter = await this.db.transaction(async (tx) => {
      const before = await this.standings.lock(tx, account.id);
      const moves =
        before &&
        (before.sexCategory !== profile.sexCategory || before.country !== profile.country);
      await saveProfile(tx, account.id, profile, this.clock.now());
      if (moves) await this.move(tx, before, profile);
      return (await findLifterByHandle(tx, profile.handle)) ?? null;
    });
    return this.describe({ ...account, lifter });
  }

  /** Until a first approval there is no board to leave, so a slip at setup is free to correct. */
  private async move(tx: Db, from: Entrant, to: Profile): Promise<void> {
    const { hasHadApproval, countryChangedAt } = await selectMoveHistory(tx, from.id);
    if (!hasHadApproval) return;

    if (to.sexCategory !== from.sexCategory) {
      const message = 'After a first approval, only support can change your sex category.';
      throw new Refusal(409, 'sex_category_locked', message, 'sexCategory');
    }
    const now = this.clock.now();
    const until = countryLockedUntil(countryChangedAt, now);
    if (until) {
      const days = daysLeft(until, now);
      const wait = days === 1 ? 'tomorrow' : `in ${days} days`;
      const message = `You can change country once in ${COUNTRY_CHANGE_DAYS} days. Try again ${wait}.`;
      throw new Refusal(409, 'country_locked', message, 'country');
    }
    await noteCountryChange(tx, from.id, now);
    await this.standings.move(tx, from.id, { country: to.country });
  }
}
