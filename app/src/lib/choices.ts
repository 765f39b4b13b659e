import type { Discipline, ReactionKind, Sex, Unit } from "@sidejudge/core";

export const SEX_CHOICES: { value: Sex; label: string }[] = [
  { value: "male", label: "Male" },
  { value: "female", label: "Female" },
];

export const UNIT_CHOICES: { value: Unit; label: string }[] = [
  { value: "kg", label: "kg" },
  { value: "lb", label: "lb" },
];

export const REACTION_EMOJI: Record<ReactionKind, string> = { clap: "👏", fire: "🔥", flex: "💪" };

/** Short enough to stand side by side. */
export const DISCIPLINE_CHOICES: { value: Discipline; label: string }[] = [
  { value: "squat", label: "Squat" },
  { value: "bench", label: "Bench" },
  { value: "deadlift", label: "Deadlift" },
  { value: "ohp", label: "OHP" },
];
