type Claim = { weightKg: number; reps: number };

/** The fields that a correction raises. A posted lift may only be corrected downwards. */
export function raisedFields(current: Claim, correction: Partial<Claim>): (keyof Claim)[] {
  return (["weightKg", "reps"] as const).filter(
    (field) => (correction[field] ?? 0) > current[field],
  );
}

export const RAISED_AFTER_POSTING = "A posted lift can only be corrected downwards.";
