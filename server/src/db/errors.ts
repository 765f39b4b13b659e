import { DrizzleQueryError } from "drizzle-orm";
import type { DatabaseError } from "pg";

function refusalOf(error: unknown): DatabaseError | undefined {
  return error instanceof DrizzleQueryError ? (error.cause as DatabaseError) : undefined;
}

/** Whether a query failed on the constraint or unique index of this name. */
export function violates(error: unknown, constraint: string): boolean {
  return refusalOf(error)?.constraint === constraint;
}

/** Whether PostgreSQL undid the transaction to let another go on. */
export function isDeadlock(error: unknown): boolean {
  return refusalOf(error)?.code === "40P01";
}
