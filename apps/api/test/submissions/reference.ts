// The rules restated as plainly as possible, sharing no code with the server.
const DAY = 86_400_000;
const CLAIM = 15 * 60_000;
const OPEN = ['recorded', 'uploading', 'pending', 'in_review'];

const monthOf = (time) => new Date(time).toISOString().slice(0, 7);
const poolOf = (kind) => (kind === 'bodyweight' ? 'weighIns' : 'lifts');

/** One free lifter. Each action says whether the server should accept it. */
export class Reference {
  takes = [];
  records = [];
  /** Every try taken (+1) or given back (-1). */
  ledger = [];

  constructor(public now: number) {}

  triesLeft(pool) {
    const entries = this.ledger.filter(
      (entry) => entry.pool === pool && entry.month === monthOf(this.now),
    );
    return entries.reduce((left, { change }) => left - change, pool === 'lifts' ? 3 : 1);
  }

  currentKg(kind) {
    const live = this.records.filter(
      (record) => record.kind === kind && record.at + 90 * DAY > this.now,
    );
    const key = kind === 'bodyweight' ? 'recordedAt' : 'kg';
    return live.toSorted((a, b) => b[key] - a[key])[0]?.kg ?? null;
  }

  submit({ id, kind, claimedKg }) {
    const take = { id, kind, kg: claimedKg, recordedAt: this.now, state: 'recorded' };
    if (!this.charge(take)) return false;
    this.takes.push(take);
    return true;
  }

  begin(take) {
    if (!this.isUnsent(take)) return false;
    take.state = 'uploading';
    return true;
  }

  upload(take, isVideo) {
    if (!this.isUnsent(take)) return false;
    if (isVideo) Object.assign(take, { state: 'pending', since: this.now, hasVideo: true });
    else this.expire(take, this.now, take.month);
    return isVideo;
  }

  claim(take) {
    if (!['pending', 'in_review'].includes(take.state)) return false;
    Object.assign(take, { state: 'in_review', claimedUntil: this.now + CLAIM });
    return true;
  }

  decide(take, verdict) {
    if (take.state !== 'in_review') return false;
    if (verdict === 'void') this.expire(take, this.now, monthOf(this.now));
    else take.state = verdict === 'approve' ? 'approved' : 'rejected';
    if (verdict === 'approve') this.records.push({ ...take, at: this.now });
    return true;
  }

  delete(take) {
    if (take.hasVideo) return false;
    if (this.isUnsent(take)) this.note(take, take.month, -1);
    this.takes.splice(this.takes.indexOf(take), 1);
    return true;
  }

  requeue(take) {
    if (['pending', 'in_review'].includes(take.state)) return true;
    const isKept =
      take.state === 'expired' && take.hasVideo && this.now < take.expiredAt + 30 * DAY;
    if (!isKept || !this.charge(take)) return false;
    Object.assign(take, { state: 'pending', claimedUntil: 0 });
    return true;
  }

  wait(ms) {
    this.now += ms;
    for (const take of this.takes.filter(({ state }) => OPEN.includes(state))) {
      if (take.state === 'in_review' && take.claimedUntil <= this.now) take.state = 'pending';
      const due = Math.max(take.since + 14 * DAY, take.claimedUntil ?? 0);
      if (due <= this.now) this.expire(take, due, take.hasVideo ? monthOf(due) : take.month);
    }
  }

  private isUnsent(take) {
    return ['recorded', 'uploading'].includes(take.state);
  }

  private charge(take) {
    if (this.triesLeft(poolOf(take.kind)) === 0) return false;
    Object.assign(take, { month: monthOf(this.now), since: this.now });
    this.note(take, take.month, 1);
    return true;
  }

  private expire(take, expiredAt, refundMonth) {
    Object.assign(take, { state: 'expired', expiredAt });
    this.note(take, refundMonth, -1);
  }

  private note(take, month, change) {
    this.ledger.push({ pool: poolOf(take.kind), month, change });
  }
}
