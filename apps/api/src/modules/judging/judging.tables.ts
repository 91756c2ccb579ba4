import type { Verdict } from '@vpr/shared/judging';
import type { Priority, RejectReason, SubmissionKind } from '@vpr/shared/submissions';
import { sql } from 'drizzle-orm';
import { bigint, boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { users } from '../accounts/accounts.tables';
import { submissions } from '../submissions/submissions.tables';

export type Action = 'claim' | 'release' | Verdict | 'reverse_to_approve' | 'reverse_to_reject';

export const IS_VERDICT = sql`action in ('approve', 'reject', 'void')`;

/** The audit trail. A deleted account leaves its events behind, with nothing that names it. */
export const judgingEvents = pgTable(
  'judging_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    submissionId: uuid().references(() => submissions.id, { onDelete: 'set null' }),
    /** Null for the operator too. */
    judgeId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text().$type<Action>().notNull(),
    kind: text().$type<SubmissionKind>().notNull(),
    priority: text().$type<Priority>().notNull(),
    at: instant().notNull(),
    reason: text().$type<RejectReason>(),
    /** A trigger clears it when the submission goes, since it speaks of the lifter. */
    note: text(),
    /** Of a verdict: from joining the queue, and from the judge's claim. */
    waitedSeconds: doublePrecision(),
    heldSeconds: doublePrecision(),
    /** Of a verdict: the operator has since overturned it. */
    reversed: boolean().notNull().default(false),
  },
  (table) => [
    index('judging_events_by_submission').on(table.submissionId),
    index('judging_events_by_judge').on(table.judgeId, table.id),
    index('judging_events_verdicts').on(table.at).where(IS_VERDICT),
  ],
);
