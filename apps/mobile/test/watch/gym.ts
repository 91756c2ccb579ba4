import { PhoneLink } from '@/features/watch/link/phone-link';
import type { TrainingLog } from '@/features/workout/log/training-log';
import { MemoryDisk } from '../support/memory-disk';
import { openLog } from '../support/training-device';
import { ExpectedLog } from './expected-log';
import { Radio, type Random } from './radio';
import type { Answer, Input, Request, Watch } from './watches';

/** The real phone side and a watch, joined by a bad radio, on a clock that jumps. */
export class Gym {
  now = Date.UTC(2027, 0, 4, 17);
  /** How far the watch's clock is ahead of the phone's. */
  skewMs = 0;
  unit: 'kg' | 'lb' = 'kg';
  log!: TrainingLog;
  /** The watch's last answer. */
  wrist!: Answer;
  sessionRunning = false;
  readonly radio: Radio;
  readonly expected: ExpectedLog;
  private readonly disk = new MemoryDisk();
  private link?: PhoneLink;
  private errors: unknown[] = [];
  private woken = false;
  private ids = 0;

  constructor(
    private readonly watch: Watch,
    readonly random: Random,
    readonly count: (what: string) => void,
  ) {
    this.radio = new Radio(random, count);
    this.expected = new ExpectedLog(count);
  }

  private hear: (text: string) => void = () => {};

  /** Whatever the old app had not committed is lost. */
  async startPhone() {
    this.link?.stop();
    const errors: unknown[] = (this.errors = []);
    const lifter = { unit: this.unit, verifiedBodyweightKg: 90 };
    const newId = () => `id-${++this.ids}`;
    this.log = await openLog({ now: () => this.now, newId, lifter }, this.disk);
    this.link = new PhoneLink({
      log: this.log,
      port: {
        send: (text) => this.radio.send('watch', text, this.now),
        wake: async () => void (this.woken = true),
        onMessage: (listener) => ((this.hear = listener), () => {}),
      },
      onPulse() {},
      onError: (error) => errors.push(error),
    });
    await this.phoneSettled();
  }

  async startWatch(restart: Request['restart']) {
    if (restart === 'reinstall') this.sessionRunning = false;
    await this.press(this.sessionRunning ? { sessionRecovered: {} } : { tick: {} }, restart);
    await this.press({ opened: {} });
    await this.press({ reach: { _0: this.radio.inReach } });
  }

  async setReach(inReach: boolean) {
    this.radio.inReach = inReach;
    await this.press({ reach: { _0: inReach } });
  }

  async press(input: Input, restart?: Request['restart']) {
    const shown = this.wrist?.set;
    this.wrist = await this.watch({ now: this.now + this.skewMs, input, restart });
    if (this.wrist.tapped) this.expected.tapsUnderWay.push({ ...shown!, setId: shown!.id });
    for (const text of this.wrist.sent) this.radio.send('phone', text, this.now);
    for (const change of this.wrist.sessions) {
      if ((change === 'start') === this.sessionRunning) throw new Error(`A stray ${change}.`);
      this.sessionRunning = change === 'start';
    }
  }

  /** Lets time go by, delivering what falls due. */
  async pass(ms: number) {
    const until = this.now + ms;
    await this.phoneSettled();
    for (let message; (message = this.radio.take(until));) {
      this.now = Math.max(this.now, message.dueAt);
      if (message.to === 'watch') await this.press({ received: { _0: message.text } });
      else await this.deliverToPhone(message.text);
    }
    this.now = until;
  }

  /** Clears the radio until nothing is left in the air or in the outbox. */
  async settle() {
    this.radio.clear = true;
    await this.setReach(true);
    await this.pass(301_000);
    for (let round = 0; round < 2 || this.wrist.eventsWaiting > 0; round++) {
      if (round > 5) throw new Error('The outbox does not empty.');
      await this.press({ tick: {} });
      await this.pass(5_000);
    }
    await this.press({ tick: {} });
    this.radio.clear = false;
  }

  private async deliverToPhone(text: string) {
    const mishap = !this.radio.clear && text.includes('setDone') ? this.random.between(1, 25) : 0;
    if (mishap === 1) return this.failToStore(text);
    if (mishap === 2) await this.killWhileStoring(text);
    this.hear(text);
    await this.phoneSettled();
    this.expected.delivered(text);
  }

  private async failToStore(text: string) {
    this.count('reports met a full disk');
    this.disk.full = true;
    this.hear(text);
    await this.link!.settled();
    await this.log.active.reload();
    await this.link!.settled();
    this.disk.full = false;
    this.errors.length = 0;
  }

  private async killWhileStoring(text: string) {
    this.count('phone kills while storing');
    this.hear(text);
    for (let turns = this.random.between(0, 200); turns > 0; turns--) await null;
    await this.startPhone();
  }

  private async phoneSettled() {
    await new Promise(setImmediate);
    await this.link!.settled();
    if (this.errors.length > 0) throw this.errors[0];
    this.disk.statements.length = 0;
    if (!this.woken) return;
    this.woken = false;
    if (this.radio.inReach) await this.press({ woken: {} });
  }
}
