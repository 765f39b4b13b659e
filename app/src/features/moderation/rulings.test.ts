import { describe, expect, it } from "vitest";

import { rulingsOn } from "./rulings";

describe("rulingsOn", () => {
  it.each([
    { hidden: false, reported: false, badged: false, actions: ["hide"] },
    { hidden: false, reported: false, badged: true, actions: ["revoke", "hide"] },
    { hidden: false, reported: true, badged: true, actions: ["dismiss", "revoke", "hide"] },
    { hidden: true, reported: true, badged: false, actions: ["restore", "hide"] },
    { hidden: true, reported: false, badged: false, actions: ["restore"] },
  ])(
    "offers $actions where hidden is $hidden, reported $reported and badged $badged",
    ({ actions, ...state }) => {
      const rulings = rulingsOn({ targetType: "lift", targetId: "lift", ...state });
      expect(rulings.map(({ action }) => action)).toEqual(actions);
    },
  );
});
