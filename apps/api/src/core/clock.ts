/** The server's only source of time. Queries take it as a parameter and never call `now()`. */
export class Clock {
  constructor(public offsetMs: number = 0) {}

  /** The time that the rules see. `vpr clock` moves it on in local mode. */
  now(): Date {
    return new Date(this.realTime().getTime() + this.offsetMs);
  }

  /** For sessions and sign-in limits, so that trying a lapse signs no one out. */
  realTime(): Date {
    return new Date();
  }
}
