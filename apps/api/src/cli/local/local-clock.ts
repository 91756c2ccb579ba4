import { Clock } from '../../core/clock';
import type { DataFolder } from './data-folder';

/** A clock that can be moved on, and stays moved across restarts. */
export class LocalClock extends Clock {
  constructor(private readonly folder: DataFolder) {
    super(folder.readState().clockOffsetMs);
  }

  advance(ms: number): void {
    this.offsetMs += ms;
    this.folder.updateState({ clockOffsetMs: this.offsetMs });
  }
}
