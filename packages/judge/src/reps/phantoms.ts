// Behind a plate or a spotter the model can read swings that the bar never made.
import { endAtLockout } from "./ascents";
import { isFull, meets } from "./calls";
import type { Trace } from "./phase";
import { describeRep, type Rep } from "./rep";
import { between, highest, type Sample } from "./samples";
import type { LiftRules } from "../lifts/rules";

/** The trace is not to scale, and a true half rep can show a third of the set's longest movement. */
const STILL_SHARE = 0.2;

/** The furthest that the bar went the path's way while the path lasted. */
function seenTravel(path: Trace, barTrace: Trace): number {
  const [first, last] = [path[0], path.at(-1)];
  if (!first || !last) return 0;
  const way = Math.sign(last.height - first.height);
  let [least, furthest] = [Infinity, 0];
  for (const { tMs, height } of barTrace) {
    if (tMs < first.tMs || tMs > last.tMs) continue;
    least = Math.min(least, way * height);
    furthest = Math.max(furthest, way * height - least);
  }
  return furthest;
}

/** Drops reps in which the bar stayed still, and joins two between which it did not come down. */
export function withoutPhantoms(
  set: Rep[],
  samples: Sample[],
  rules: LiftRules,
  barTrace: Trace,
): Rep[] {
  // A trace can drift one way, so a rise is held against rises, and a fall against falls.
  const longestRise = Math.max(...set.map(({ rising }) => seenTravel(rising, barTrace)));
  const longestFall = Math.max(...set.map(({ falling }) => seenTravel(falling, barTrace)));
  const isStill = (path: Trace, longest: number): boolean =>
    seenTravel(path, barTrace) < STILL_SHARE * longest;

  // The picture can mislead too, so a swing that the landmarks show in full stands.
  const isPhantom = (rep: Rep): boolean =>
    isStill(rep.rising, longestRise) && isStill(rep.falling, longestFall) && !isFull(rep, rules);
  // A bar that rises after a lockout has begun a new rep, even if its way down wasn't seen.
  const startsAnew = (last: Rep, { rising, low }: Rep): boolean =>
    meets(last.high, rules.lockout) && (meets(low, rules.depth) || !isStill(rising, longestRise));

  const reps: Rep[] = [];
  for (const rep of set) {
    if (isPhantom(rep)) continue;
    const last = reps.at(-1);
    if (last && isStill([last.top, rep.bottom], longestFall) && !startsAnew(last, rep)) {
      const top = highest(last.top, between(samples, last.top, rep.top));
      const joined = endAtLockout({ ...last, top, after: rep.after }, samples, rules);
      reps[reps.length - 1] = describeRep(joined, samples, rules);
    } else {
      reps.push(rep);
    }
  }
  return reps;
}
