import { z } from 'zod';
import type { SyncRow } from './merge';
import { ROW_FIELDS, ROW_KINDS, rowIdSchema } from './rows';

/** Rows a request may push, and rows an answer holds at most. Well inside the 5 MB body limit. */
export const SYNC_BATCH = 2000;

const editTime = z.int().nonnegative();

const syncRowSchema = z.object({
  kind: z.enum(ROW_KINDS, 'The server does not know this kind of row.'),
  id: rowIdSchema,
  version: z
    .object({
      fields: z.record(z.string(), z.unknown()),
      writtenAt: editTime,
      editedAt: z.record(z.string(), editTime),
    })
    .nullable(),
});

/** Only a row's key is checked here, so that one bad row cannot fail the batch: see `checkRow`. */
export const syncRequestSchema = z.object({
  cursor: z.int().nonnegative(),
  rows: z
    .array(z.object({ kind: z.string().max(64), id: z.string().max(64), version: z.unknown() }))
    .max(SYNC_BATCH, `A sync sends at most ${SYNC_BATCH} rows at a time.`),
});

export const syncResponseSchema = z.object({
  /** What changed after the request's cursor, less what the request itself brought. */
  rows: z.array(syncRowSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
  refused: z.array(z.object({ kind: z.string(), id: z.string(), message: z.string() })),
});

export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
export type RefusedRow = SyncResponse['refused'][number];

/** The row with only the fields that its kind declares, or the reason to refuse it. */
export function checkRow(input: unknown): { row: SyncRow } | { problem: string } {
  const envelope = syncRowSchema.safeParse(input);
  if (!envelope.success) return { problem: problemIn(envelope.error) };
  const { kind, id, version } = envelope.data;
  if (version === null) return { row: { kind, id, version } };

  const fields = ROW_FIELDS[kind].safeParse(version.fields);
  if (!fields.success) return { problem: problemIn(fields.error) };
  const editedAt = Object.fromEntries(
    Object.entries(version.editedAt).filter(([field]) => Object.hasOwn(fields.data, field)),
  );
  return { row: { kind, id, version: { ...version, fields: fields.data, editedAt } } };
}

export function problemIn(error: z.ZodError): string {
  return error.issues[0]?.message ?? error.message;
}
