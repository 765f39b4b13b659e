import { describe, expect, it } from "vitest";

import { withReaction } from "./tally";

describe("withReaction", () => {
  const clapped = withReaction(
    { reactionCounts: { clap: 4, fire: 2, flex: 0 }, ownReactions: [] },
    "clap",
    true,
  );

  it("counts the viewer's reaction once, however often it is applied", () => {
    expect(clapped).toEqual({
      reactionCounts: { clap: 5, fire: 2, flex: 0 },
      ownReactions: ["clap"],
    });
    expect(withReaction(clapped, "clap", true)).toEqual(clapped);
  });

  it("takes back one kind and leaves the others", () => {
    expect(withReaction(withReaction(clapped, "fire", true), "fire", false)).toEqual(clapped);
  });

  it("takes nothing from other people's reactions", () => {
    expect(withReaction(clapped, "fire", false)).toEqual(clapped);
  });
});
