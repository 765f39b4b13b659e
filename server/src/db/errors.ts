import { DatabaseError } from "pg";

/** Whether a query failed on the constraint or unique index of this name. */
export function violates(error: unknown, constraint: string): boolean {
  const cause = error instanceof Error ? error.cause : null;
  return cause instanceof DatabaseError && cause.constraint === constraint;
}
