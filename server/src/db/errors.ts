import { DrizzleQueryError } from "drizzle-orm";
import type { DatabaseError } from "pg";

/** Whether a query failed on the constraint or unique index of this name. */
export function violates(error: unknown, constraint: string): boolean {
  return (
    error instanceof DrizzleQueryError && (error.cause as DatabaseError).constraint === constraint
  );
}
