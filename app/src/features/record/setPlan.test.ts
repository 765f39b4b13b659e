import { type Unit, weightClassOf } from "@sidejudge/core";
import { describe, expect, test } from "vitest";

import { planSchema, type PlanSeed, type PlanText, planText } from "./setPlan";

function submit(seed: PlanSeed, unit: Unit, typed: Partial<PlanText> = {}) {
  const text = { ...planText(seed, unit), ...typed };
  return planSchema(seed, unit, text.plateUnit).safeParse(text);
}

const FIRST_SET = { bodyweightKg: 83 };

describe("the set-up", () => {
  test.each(["102,5", "102.5", " 102.5 "])("reads %j as 102.5 kg", (weight) => {
    expect(submit(FIRST_SET, "kg", { weight }).data).toEqual({
      discipline: "squat",
      weightKg: 102.5,
      reps: 1,
      bodyweightKg: 83,
    });
  });

  test("shows 225 lb as 225 lb, set after set", () => {
    let plan = submit(FIRST_SET, "lb", { weight: "225" }).data!;
    for (const reps of ["2", "3", "4"]) {
      expect(planText(plan, "lb").weight).toBe("225");
      plan = submit(plan, "lb", { reps }).data!;
    }
    expect(plan.weightKg).toBe(225 * 0.45359237);
  });

  test("keeps a lifter at a class limit in the class when the bodyweight shows in pounds", () => {
    const plan = submit({ bodyweightKg: 66 }, "lb", { weight: "315" }).data!;
    expect(weightClassOf("male", plan.bodyweightKg)).toBe("66");
  });

  test("takes kilogram plates from a lifter who weighs in pounds, and starts the next set so", () => {
    const plan = submit(FIRST_SET, "lb", {
      weight: "200",
      plateUnit: "kg",
      bodyweight: "200",
    }).data!;
    expect(plan).toMatchObject({ weightKg: 200, bodyweightKg: 200 * 0.45359237 });
    expect(planText(plan, "lb")).toMatchObject({
      weight: "200",
      plateUnit: "kg",
      bodyweight: "200",
    });
  });

  test("follows a change of the lifter's unit, where no other was chosen for the plates", () => {
    const plan = submit(FIRST_SET, "kg", { weight: "100" }).data!;
    expect(planText(plan, "lb")).toMatchObject({ weight: "220.46", plateUnit: "lb" });
  });

  test("takes a bodyweight that was changed", () => {
    expect(submit(FIRST_SET, "kg", { weight: "100", bodyweight: "83,4" }).data).toMatchObject({
      bodyweightKg: 83.4,
    });
  });

  test.each([
    [{ weight: "" }, "Enter the weight."],
    [{ weight: "601" }, "Weight must be between 1 and 600 kg."],
    [{ reps: "11" }, "Reps must be between 1 and 10."],
    [{ reps: "2.5" }, "Reps must be a whole number."],
    [{ bodyweight: "29" }, "Bodyweight must be between 30 and 250 kg."],
  ])("refuses %j and says why", (typed, message) => {
    const { error } = submit(FIRST_SET, "kg", { weight: "100", ...typed });
    expect(error?.issues.map((issue) => issue.message)).toEqual([message]);
  });
});
