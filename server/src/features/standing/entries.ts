import { dotsPoints, TOTAL_DISCIPLINES, wearsBadge } from "@sidejudge/core";

import { type Facet, FACETS, type Scope, SCOPES } from "./scopes";
import type { BoardEntry } from "../../db/schema/board";
import type { LiftRow } from "../../db/schema/lifts";

export type RankedLift = Pick<
  LiftRow,
  | Facet
  | "id"
  | "userId"
  | "arrival"
  | "discipline"
  | "weightKg"
  | "bodyweightKg"
  | "dots"
  | "verified"
  | "verifiedRevoked"
>;

type Candidate = Omit<BoardEntry, "scopes">;

function candidateOf(lift: RankedLift): Candidate {
  return {
    userId: lift.userId,
    liftIds: [lift.id],
    board: lift.discipline,
    dots: lift.dots,
    seniority: -lift.arrival,
    weightKg: lift.weightKg,
    bodyweightKg: lift.bodyweightKg,
    verified: wearsBadge(lift),
    sex: lift.sex,
    weightClass: lift.weightClass,
    country: lift.country,
    townKey: lift.townKey,
    gymId: lift.gymId,
  };
}

function groupsBy(candidates: Candidate[], fields: (keyof Candidate)[]): Candidate[][] {
  const groups = new Map<string, Candidate[]>();
  for (const candidate of candidates) {
    const key = fields.map((field) => candidate[field]).join("\n");
    const group = groups.get(key);
    if (group) group.push(candidate);
    else groups.set(key, [candidate]);
  }
  return [...groups.values()];
}

function higherRanked(a: Candidate, b: Candidate): Candidate {
  return (a.dots - b.dots || a.seniority - b.seniority) >= 0 ? a : b;
}

/** The best on each board, for each set of values that the fields take. */
function bestsBy(candidates: Candidate[], fields: (keyof Candidate)[]): Candidate[] {
  return groupsBy(candidates, ["board", ...fields]).map((group) => group.reduce(higherRanked));
}

/** The total of a best squat, bench and deadlift, or nothing where one is missing. */
function totalOf(bests: Candidate[]): Candidate[] {
  const parts = TOTAL_DISCIPLINES.flatMap((board) => bests.filter((best) => best.board === board));
  if (parts.length < TOTAL_DISCIPLINES.length) return [];
  const heaviest = parts.reduce((a, b) => (a.bodyweightKg >= b.bodyweightKg ? a : b));
  const weightKg = parts.reduce((sum, part) => sum + part.weightKg, 0);
  const shared = (place: "country" | "townKey" | "gymId") =>
    parts.every((part) => part[place] === heaviest[place]) ? heaviest[place] : null;
  return [
    {
      ...heaviest,
      board: "total",
      liftIds: parts.flatMap((part) => part.liftIds),
      weightKg,
      dots: dotsPoints(heaviest.sex, heaviest.bodyweightKg, weightKg),
      seniority: Math.min(...parts.map((part) => part.seniority)),
      country: shared("country"),
      townKey: shared("townKey"),
      gymId: shared("gymId"),
    },
  ];
}

function totalsBy(verified: Candidate[], facets: Facet[]): Candidate[] {
  return groupsBy(bestsBy(verified, facets), facets).flatMap(totalOf);
}

/**
 * A total is made within one sex category. A class's board also takes the total made wholly in that
 * class, so an athlete who changes class stays on the old board, as with single lifts.
 */
function bestTotals(verified: Candidate[], facets: Facet[]): Candidate[] {
  const acrossClasses = facets.filter((facet) => facet !== "weightClass");
  const inOneClass = facets.includes("weightClass") ? totalsBy(verified, facets) : [];
  return bestsBy([...totalsBy(verified, ["sex", ...acrossClasses]), ...inOneClass], facets);
}

function rowsIn({ verifiedOnly, facets }: Scope, candidates: Candidate[]): Candidate[] {
  const matching = candidates.filter(
    (each) => (each.verified || !verifiedOnly) && facets.every((facet) => each[facet] !== null),
  );
  return [...bestsBy(matching, facets), ...(verifiedOnly ? bestTotals(matching, facets) : [])];
}

/** A facet on which all of an athlete's lifts agree changes nothing, so most scopes can be merged. */
function mergedScopes(candidates: Candidate[]): Scope[] {
  const telling = FACETS.filter((facet) =>
    candidates.some((each) => each[facet] === null || each[facet] !== candidates[0]?.[facet]),
  );
  const merged = new Map<string, Scope>();
  for (const { bit, verifiedOnly, facets: named } of SCOPES) {
    const facets = named.filter((facet) => telling.includes(facet));
    const key = `${verifiedOnly} ${facets.join()}`;
    merged.set(key, { verifiedOnly, facets, bit: bit + (merged.get(key)?.bit ?? 0) });
  }
  return [...merged.values()];
}

/** From one athlete's public lifts, each lift or total that is their row under some filter. */
export function boardEntriesOf(publicLifts: RankedLift[]): BoardEntry[] {
  // A lift that is beaten by one just like it wins under no filter.
  const candidates = bestsBy(publicLifts.map(candidateOf), ["verified", ...FACETS]);

  const entries = new Map<string, BoardEntry>();
  for (const scope of mergedScopes(candidates)) {
    for (const row of rowsIn(scope, candidates)) {
      const key = row.liftIds.join();
      entries.set(key, { ...row, scopes: (entries.get(key)?.scopes ?? 0) + scope.bit });
    }
  }
  return [...entries.values()];
}
