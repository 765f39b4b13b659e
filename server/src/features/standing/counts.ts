import { keepsCounts, rankingKey, scopesIn } from "./scopes";
import type { BoardCount, BoardEntry } from "../../db/schema/board";

/**
 * What to add to each count when some entries leave and others come. Every transaction gets them
 * in the same order, so that two cannot deadlock on the counts' rows.
 */
export function countChanges(removed: BoardEntry[], added: BoardEntry[]): BoardCount[] {
  const changes = new Map<string, BoardCount>();

  function tally(entry: BoardEntry, step: number): void {
    const wholeDots = Math.floor(entry.dots);
    for (const scope of scopesIn(entry.scopes).filter(keepsCounts)) {
      const ranking = rankingKey({ board: entry.board, scope, values: entry });
      const key = `${ranking} ${wholeDots}`;
      changes.set(key, { ranking, wholeDots, athletes: (changes.get(key)?.athletes ?? 0) + step });
    }
  }

  for (const entry of removed) tally(entry, -1);
  for (const entry of added) tally(entry, 1);
  return [...changes]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, change]) => change)
    .filter((change) => change.athletes !== 0);
}
