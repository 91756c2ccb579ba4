import type { Role } from '@vpr/shared/accounts';
import { Db } from '../../core/database/db';
import type { OperatorCommand } from '../../core/operator-command';
import { requireLifterByHandle, setRole } from './lifters.queries';

function giveRole(role: Role, outcome: string): OperatorCommand['run'] {
  return async (app, { args: [handle = ''] }) => {
    const db = app.get(Db);
    const lifter = await requireLifterByHandle(db, handle);
    await setRole(db, lifter.id, role);
    return `@${lifter.handle} ${outcome}.`;
  };
}

export const accountCommands: OperatorCommand[] = [
  {
    name: 'judge grant',
    args: '<handle>',
    description: 'make a lifter a judge',
    run: giveRole('judge', 'is a judge'),
  },
  {
    name: 'judge revoke',
    args: '<handle>',
    description: 'take the role away, from their next request on',
    run: giveRole('lifter', 'is no longer a judge'),
  },
];
