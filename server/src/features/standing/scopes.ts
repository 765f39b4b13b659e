import type { Board } from "@sidejudge/core";

export const FACETS = ["sex", "weightClass", "country", "townKey", "gymId"] as const;
export type Facet = (typeof FACETS)[number];

/** What a board is filtered by. A facet is null where it is not asked for, or not known. */
type Facets = Record<Facet, string | null>;

/** A kind of filter: which facets it names, but not their values. */
export type Scope = { bit: number; verifiedOnly: boolean; facets: Facet[] };

/** A class tells the sex category, so no filter needs both. */
const DIVISIONS: Facet[][] = [[], ["sex"], ["weightClass"]];

const PLACES: Facet[][] = [
  [],
  ["country"],
  ["townKey"],
  ["gymId"],
  ["country", "townKey"],
  ["country", "gymId"],
  ["townKey", "gymId"],
  ["country", "townKey", "gymId"],
];

/** The bits are stored in `board_entries.scopes`, so their order must never change. */
export const SCOPES: Scope[] = [true, false]
  .flatMap((verifiedOnly) =>
    DIVISIONS.flatMap((division) =>
      PLACES.map((place) => ({ verifiedOnly, facets: [...division, ...place] })),
    ),
  )
  .map((scope, position) => ({ ...scope, bit: 2 ** position }));

/** One board under one filter. */
export type Ranking = { board: Board; scope: Scope; values: Facets };

export function rankingOf(board: Board, verifiedOnly: boolean, values: Facets): Ranking {
  const needsBadge = verifiedOnly || board === "total";
  // Scopes run from wide to narrow, so the last that fits names all that was asked for.
  const scope = SCOPES.findLast(
    (each) => each.verifiedOnly === needsBadge && each.facets.every((facet) => values[facet]),
  );
  if (!scope) throw new Error("Every filter has a scope.");
  return { board, scope, values };
}

/** The same for everything that is ranked together, such as `squat|verified|country=DE`. */
export function rankingKey({ board, scope, values }: Ranking): string {
  const named = scope.facets.map((facet) => `${facet}=${values[facet]}`);
  return [board, scope.verifiedOnly ? "verified" : "all", ...named].join("|");
}

/** A town's or a gym's ranking is small enough to count through. */
export function keepsCounts({ facets }: Scope): boolean {
  return !facets.includes("townKey") && !facets.includes("gymId");
}

/** There are more bits than JavaScript's 32-bit `&` can test. */
export function scopesIn(bits: number): Scope[] {
  return SCOPES.filter(({ bit }) => Math.floor(bits / bit) % 2 === 1);
}
