import { readFile } from "node:fs/promises";

import { lifterTrack, lifterVideo } from "../lifter";
import type { TakeFiles } from "./takes";

/** A take of one good rep, for the real judge. */
export async function drawnSquat(): Promise<TakeFiles> {
  const script = { discipline: "squat", reps: 1 } as const;
  const landmarks = Buffer.from(JSON.stringify(lifterTrack(script).frames));
  return { video: await readFile(await lifterVideo(script)), landmarks };
}
