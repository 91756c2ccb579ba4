import { DAY_MS } from '@vpr/shared/core';
import { Clock } from '../../core/clock';
import type { OperatorCommand } from '../../core/operator-command';
import { Failure } from '../failure';
import { LocalClock } from './local-clock';

const MAX_DAYS = 3650;

export const clockCommand: OperatorCommand = {
  name: 'clock',
  args: '<+days>',
  description: 'move time on, to try lapses and expiries (local mode only)',
  async run(app, { args: [typed = ''] }) {
    const clock = app.get(Clock);
    if (!(clock instanceof LocalClock)) {
      throw new Failure('The clock moves in local mode only. Name a folder with --data.');
    }
    const days = Number(typed.replace(',', '.'));
    if (!(days > 0 && days <= MAX_DAYS)) {
      throw new Failure(`Give the days to move on, up to ${MAX_DAYS}, as in: vpr clock +91`);
    }
    clock.advance(Math.round(days * DAY_MS));
    return `It is now ${clock.now().toISOString()}.`;
  },
};
