import { SEX_CATEGORIES } from '@vpr/shared/accounts';
import { nameClaim, visibleNote } from '@vpr/shared/judging';
import { formatScore, type Movement, type Standing } from '@vpr/shared/scoring';
import { REJECT_REASONS, STATE_LABELS, submissionIdSchema } from '@vpr/shared/submissions';
import { z } from 'zod';
import { Db } from '../../core/database/db';
import type { OperatorCommand } from '../../core/operator-command';
import { Refusal } from '../../core/refusal';
import { requireLifterByHandle } from '../accounts/lifters.queries';
import { StandingsService } from '../standings/standings.service';
import { ExpiryService } from '../submissions/expiry.service';
import { stateAt } from '../submissions/submission-view';
import { findWithLifter, selectSubmissionsOf } from './cases.queries';
import { DecisionsService } from './decisions.service';
import type { Action } from './judging.tables';
import { notFound } from './refusals';
import { writeReport } from './report';
import { formatTable } from './table';
import { selectTrail, type TrailEntry } from './trail.queries';

const ACTION_NAMES: Record<Action, string> = {
  claim: 'claimed',
  release: 'released',
  approve: 'approved',
  reject: 'rejected',
  void: 'voided',
  reverse_to_approve: 'reversed to approved',
  reverse_to_reject: 'reversed to rejected',
};

function read<T>(schema: z.ZodType<T>, typed: string | undefined, message?: string): T {
  const result = schema.safeParse(typed?.trim());
  if (result.success) return result.data;
  throw new Refusal(400, 'invalid', message ?? result.error.issues[0]!.message);
}

function readOneOf<T extends string>(name: string, choices: readonly T[], typed?: string): T {
  return read(z.enum(choices), typed?.toLowerCase(), `${name} is one of: ${choices.join(', ')}.`);
}

function readId(typed: string | undefined): string {
  const hint = 'Give a submission id. `vpr judge submissions HANDLE` lists them.';
  return read(submissionIdSchema, typed, hint);
}

function describeMovement({ before, after }: Movement): string {
  const describe = (standing: Standing | null) =>
    standing ? `${formatScore(standing.score)}, #${standing.worldRank} in the world` : 'unranked';
  return `Before: ${describe(before)}. Now: ${describe(after)}.`;
}

function trailRow({ at, action, handle, reason, note }: TrailEntry): string[] {
  const unnamed = action.startsWith('reverse') ? 'the operator' : 'a deleted judge';
  const grounds = [reason, note && `"${note}"`].filter(Boolean).join(' ');
  return [at.toISOString(), handle ? `@${handle}` : unnamed, ACTION_NAMES[action], grounds];
}

const report: OperatorCommand = {
  name: 'judge report',
  description: "print the backlog, review times against the targets, and each judge's figures",
  options: [{ flags: '--days <n>', description: 'how far back to look (default: 30)' }],
  async run(app, { options }) {
    const range = z.coerce.number<string>().int().min(1).max(3650);
    const days = read(range, options.days ?? '30', '--days is a whole number from 1 to 3650.');
    return writeReport(app.get(Db), await app.get(ExpiryService).settle(), days);
  },
};

const listSubmissions: OperatorCommand = {
  name: 'judge submissions',
  args: '<handle>',
  description: "list a lifter's submissions with their ids",
  async run(app, { args: [handle = ''] }) {
    const now = await app.get(ExpiryService).settle();
    const lifter = await requireLifterByHandle(app.get(Db), handle);
    const rows = (await selectSubmissionsOf(app.get(Db), lifter.id)).map((row) => [
      row.id,
      row.submittedAt.toISOString(),
      nameClaim(row),
      STATE_LABELS[stateAt(row, now)],
    ]);
    return formatTable(rows) || `@${lifter.handle} has no submissions.`;
  },
};

const printTrail: OperatorCommand = {
  name: 'judge trail',
  args: '<submission>',
  description: 'print every claim, decision and reversal of a submission',
  async run(app, { args: [id] }) {
    const now = await app.get(ExpiryService).settle();
    const row = await findWithLifter(app.get(Db), readId(id));
    if (!row) throw notFound();
    const trail = formatTable((await selectTrail(app.get(Db), row.id)).map(trailRow));
    const state = STATE_LABELS[stateAt(row, now)];
    return `${nameClaim(row)} by @${row.lifter.handle}: ${state}\n${trail || 'No judge has opened it.'}`;
  },
};

const reverse: OperatorCommand = {
  name: 'judge reverse',
  args: '<submission>',
  description: 'turn an approval into a rejection, or a rejection into an approval',
  options: [
    { flags: '--reason <text>', description: 'why; the lifter sees it', required: true },
    { flags: '--code <code>', description: 'the reason code of a rejection (default: other)' },
  ],
  async run(app, { args: [id], options }) {
    const { docket, movement } = await app.get(DecisionsService).reverse(readId(id), {
      note: read(visibleNote, options.reason),
      reason: readOneOf('--code', REJECT_REASONS, options.code ?? 'other'),
    });
    const outcome = docket.state === 'approved' ? 'rejected' : 'approved';
    return `${nameClaim(docket)} is now ${outcome}. ${describeMovement(movement)}`;
  },
};

const changeCategory: OperatorCommand = {
  name: 'lifter category',
  args: '<handle> <category>',
  description: "change a lifter's sex category to male or female; score and boards follow",
  async run(app, { args: [handle = '', category] }) {
    const sexCategory = readOneOf('The category', SEX_CATEGORIES, category);
    const db = app.get(Db);
    const lifter = await requireLifterByHandle(db, handle);
    const standings = app.get(StandingsService);
    const movement = await db.transaction((tx) => standings.move(tx, lifter.id, { sexCategory }));
    return `@${lifter.handle} is in the ${sexCategory} category. ${describeMovement(movement)}`;
  },
};

export const judgingCommands = [report, listSubmissions, printTrail, reverse, changeCategory];
