import { describe, expect, it } from "vitest";

import { boardChoiceSchema, narrowingsOf } from "./boardChoice";

describe("a board's choice", () => {
  it("starts as everyone's verified squats", () => {
    const choice = boardChoiceSchema.parse({});
    expect(choice).toEqual({ discipline: "squat", verifiedOnly: true });
    expect(narrowingsOf(choice)).toEqual([]);
  });

  it("is read from the text of a link, and gives a chip for each filter", () => {
    const link =
      "verifiedOnly=false&sex=female&class=84%2B&country=de&town=Köln&gymId=5f0c1c52-6d0e-4b53-9a53-0d3f5c1f7a10";
    const choice = boardChoiceSchema.parse(Object.fromEntries(new URLSearchParams(link)));
    expect(choice.verifiedOnly).toBe(false);
    expect(narrowingsOf(choice, "Eisenhalle").map(({ label }) => label)).toEqual([
      "Eisenhalle",
      "Female",
      "84+ kg",
      "Germany",
      "Köln",
    ]);
  });
});
