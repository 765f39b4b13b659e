import type { Discipline } from "@sidejudge/core";

type Spot = { x: number; y: number };

/** The lifter is drawn around x = 240, with the floor at y = 120 and 50 units to the metre. */
export type Placement = {
  advice: string;
  lensHeight: { name: string; y: number };
  /** From above: 0 is straight ahead of the lifter, and 90 in line with the bar. */
  bearingDeg: number;
  /** The lifter in the position that decides the call, as an SVG path. */
  limbs: string;
  head: Spot;
  plate: Spot;
  furniture?: string;
};

export const PLACEMENTS: Record<Discipline, Placement> = {
  squat: {
    advice: "To your side and a step forward, so that no plate or upright hides your hip and knee.",
    lensHeight: { name: "Hip height", y: 76 },
    bearingDeg: 70,
    limbs: "M228 118H239L226 98L250 101L234 76L242 87",
    head: { x: 223, y: 63 },
    plate: { x: 236, y: 73 },
  },
  bench: {
    advice:
      "To your side and a step towards your feet, with the phone on its side and no spotter in the way.",
    lensHeight: { name: "Hip height", y: 76 },
    bearingDeg: 65,
    limbs: "M197 118H207L209 95L232 94H258L250 84L255 70",
    head: { x: 270, y: 91 },
    plate: { x: 255, y: 66 },
    furniture: "M220 101H280M228 101V120M272 101V120",
  },
  deadlift: {
    advice:
      "In front of you at an angle, so that the plates hide neither your knees nor your hands.",
    lensHeight: { name: "Hip height", y: 76 },
    bearingDeg: 45,
    limbs: "M232 118H243L237 97L257 85L232 71L229 106",
    head: { x: 221, y: 64 },
    plate: { x: 229, y: 108 },
  },
  ohp: {
    advice: "In front of you at an angle, with room above your head for the bar at lockout.",
    lensHeight: { name: "Chest height", y: 58 },
    bearingDeg: 45,
    limbs: "M230 118H241L240 97L241 75L240 50L243 35L241 20",
    head: { x: 233, y: 40 },
    plate: { x: 241, y: 18 },
  },
};
