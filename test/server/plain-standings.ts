import {
  type BoardFilter,
  dotsPoints,
  type LiftSummary,
  SEXES,
  TOTAL_DISCIPLINES,
  weightClassOf,
} from "@sidejudge/core";

// The rules of the leaderboard and of records, written the slow and obvious way. Lifts are listed
// in the order in which they reached the server.

type Row = {
  userId: string;
  liftIds: string[];
  dots: number;
  weightClass: string;
  arrival: number;
};

function rowOf(parts: LiftSummary[], all: LiftSummary[]): Row {
  const { userId, sex } = parts[0]!;
  const bodyweightKg = Math.max(...parts.map((part) => part.bodyweightKg));
  const weightKg = parts.reduce((sum, part) => sum + part.weightKg, 0);
  return {
    userId,
    liftIds: parts.map((part) => part.id),
    dots: dotsPoints(sex, bodyweightKg, weightKg),
    weightClass: weightClassOf(sex, bodyweightKg),
    arrival: Math.max(...parts.map((part) => all.indexOf(part))),
  };
}

function byRank(a: Row, b: Row): number {
  return b.dots - a.dots || a.arrival - b.arrival;
}

function totalsOf(pool: LiftSummary[], all: LiftSummary[]): Row[] {
  const bestFirst = pool.toSorted((a, b) => byRank(rowOf([a], all), rowOf([b], all)));
  return [...new Set(pool.map((lift) => lift.userId))].flatMap((userId) =>
    SEXES.flatMap((sex) => {
      const own = bestFirst.filter((lift) => lift.userId === userId && lift.sex === sex);
      const parts = TOTAL_DISCIPLINES.flatMap(
        (name) => own.find((lift) => lift.discipline === name) ?? [],
      );
      return parts.length === 3 ? [rowOf(parts, all)] : [];
    }),
  );
}

export function plainBoard(all: LiftSummary[], filter: BoardFilter): Row[] {
  const isTotal = filter.discipline === "total";
  const pool = all.filter(
    (lift) =>
      lift.visibility === "public" &&
      !lift.hidden &&
      ((lift.verified && !lift.verifiedRevoked) || !(filter.verifiedOnly || isTotal)) &&
      lift.sex === (filter.sex ?? lift.sex) &&
      lift.country === (filter.country ?? lift.country) &&
      lift.town === (filter.town ?? lift.town) &&
      lift.gymId === (filter.gym ?? lift.gymId),
  );
  const inClass = pool.filter((lift) => lift.weightClass === filter.class);
  const rows = isTotal
    ? [...totalsOf(pool, all), ...totalsOf(inClass, all)]
    : pool
        .filter((lift) => lift.discipline === filter.discipline)
        .map((lift) => rowOf([lift], all));
  return rows
    .filter((row) => row.weightClass === (filter.class ?? row.weightClass))
    .sort(byRank)
    .filter((row, _, ranked) => ranked.find(({ userId }) => userId === row.userId) === row);
}

/** For lifts that were also recorded in the order of their arrival. */
export function plainRecords(all: LiftSummary[], userId: string): LiftSummary[] {
  const heaviestFirst = all
    .filter((lift) => lift.userId === userId)
    .sort((a, b) => b.weightKg - a.weightKg);
  return heaviestFirst.filter(
    (lift) =>
      heaviestFirst.find(
        ({ discipline, reps }) => discipline === lift.discipline && reps === lift.reps,
      ) === lift,
  );
}
