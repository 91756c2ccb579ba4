const UNIQUE_VIOLATION = '23505';

/** Whether a query failed on the named unique constraint or index. */
export function violatesUnique(error: unknown, constraint: string): boolean {
  const cause = (error as { cause?: { code?: string; constraint?: string } }).cause;
  return cause?.code === UNIQUE_VIOLATION && cause.constraint === constraint;
}
