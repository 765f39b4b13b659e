import type { ReactionKind, Sex, Unit, Visibility } from "@sidejudge/core";

import type { LifterScript } from "../../test/lifter";

export const DEMO_PASSWORD = "three-white-lights";

export type Handle = "squatter" | "bencher" | "deadlifter" | "presser" | "moderator";

export type DemoAthlete = {
  displayName: string;
  sex: Sex;
  bodyweightKg: number;
  unit: Unit;
  country: string;
  town: string;
  gymName: string;
  follows: Handle[];
};

export type DemoLift = {
  by: Handle;
  weightKg: number;
  /** What the drawn lifter does. The real judge decides the score and the badge. */
  script: LifterScript;
  visibility?: Visibility;
  caption?: string;
  reactions?: [Handle, ReactionKind][];
  comments?: [Handle, string][];
  reports?: [Handle, string][];
};

export function emailOf(handle: Handle | "newcomer"): string {
  return `${handle}@example.com`;
}

const BERLIN = { unit: "kg", country: "DE", town: "Berlin", gymName: "Demo Barbell Club" } as const;
const AUSTIN = { unit: "lb", country: "US", town: "Austin", gymName: "Demo Iron Shed" } as const;

export const DEMO_ATHLETES: Record<Handle, DemoAthlete> = {
  squatter: {
    ...BERLIN,
    displayName: "Demo Squatter",
    sex: "male",
    bodyweightKg: 82.4,
    follows: ["bencher", "deadlifter"],
  },
  bencher: {
    ...BERLIN,
    displayName: "Demo Bencher",
    sex: "female",
    bodyweightKg: 62.5,
    follows: ["squatter"],
  },
  deadlifter: {
    ...AUSTIN,
    displayName: "Demo Deadlifter",
    sex: "male",
    bodyweightKg: 103,
    follows: ["squatter", "presser"],
  },
  presser: {
    ...AUSTIN,
    displayName: "Demo Presser",
    sex: "female",
    bodyweightKg: 74.8,
    follows: ["deadlifter"],
  },
  moderator: {
    ...BERLIN,
    displayName: "Demo Moderator",
    sex: "female",
    bodyweightKg: 68,
    follows: [],
  },
};

/** Oldest first. */
export const DEMO_LIFTS: DemoLift[] = [
  {
    by: "squatter",
    weightKg: 180,
    script: { discipline: "squat", reps: [{}, { depthCm: -10 }] },
    visibility: "private",
  },
  {
    by: "squatter",
    weightKg: 132.5,
    script: { discipline: "bench", reps: 1 },
    reactions: [["bencher", "clap"]],
  },
  { by: "squatter", weightKg: 235, script: { discipline: "deadlift", reps: 1, view: "diagonal" } },
  {
    by: "deadlifter",
    weightKg: 272.5,
    script: { discipline: "squat", reps: [{ depthCm: -10 }], look: 2 },
    caption: "Felt deep from up here.",
    comments: [["squatter", "The lights disagree. Ten more centimetres."]],
    reports: [["bencher", "False weight"]],
  },
  {
    by: "bencher",
    weightKg: 125,
    script: { discipline: "squat", reps: [{ faults: ["hipsRiseFirst"] }], look: 1 },
  },
  { by: "presser", weightKg: 130, script: { discipline: "squat", reps: 1, look: 3 } },
  { by: "moderator", weightKg: 112.5, script: { discipline: "squat", reps: 1, look: 1 } },
  {
    by: "presser",
    weightKg: 52.5,
    script: { discipline: "ohp", reps: 1, view: "diagonal", look: 3 },
    caption: "Strict, no leg drive.",
    reactions: [["deadlifter", "flex"]],
  },
  {
    by: "bencher",
    weightKg: 82.5,
    script: { discipline: "bench", reps: 1, look: 1 },
    visibility: "followers",
    caption: "Opener for next month.",
  },
  {
    by: "squatter",
    weightKg: 200,
    script: { discipline: "squat", reps: 1 },
    caption: "Two hundred, at last.",
    reactions: [
      ["bencher", "fire"],
      ["deadlifter", "fire"],
      ["presser", "clap"],
    ],
    comments: [
      ["bencher", "Three white lights."],
      ["deadlifter", "There is 210 in that."],
    ],
  },
  {
    by: "deadlifter",
    weightKg: 285,
    script: { discipline: "deadlift", reps: 1, view: "diagonal", sumo: true, look: 2 },
    caption: "Last heavy pull of the block.",
    reactions: [
      ["squatter", "flex"],
      ["presser", "flex"],
      ["bencher", "fire"],
    ],
    comments: [["presser", "Fast off the floor."]],
  },
];
