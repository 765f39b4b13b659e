import { writeFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { runProgram } from "./processes";
import { withScratchDir } from "../../server/src/services/scratch";
import { probeVideo, type VideoFacts } from "../../server/src/services/video/probe";

type InspectedVideo = VideoFacts & {
  /** Red, green and blue, in the first frame. */
  colourAt(x: number, y: number): number[];
};

export function inspectVideo(bytes: ArrayBuffer | Uint8Array): Promise<InspectedVideo> {
  return withScratchDir(async (dir) => {
    const [video, still] = [path.join(dir, "video"), path.join(dir, "still.png")];
    await writeFile(video, new Uint8Array(bytes));
    await runProgram("ffmpeg", ["-i", video, "-frames:v", "1", still]);
    const facts = await probeVideo(video);
    const pixels = await sharp(still).raw().toBuffer();
    return {
      ...facts,
      colourAt: (x, y) => [...pixels.subarray((y * facts.width + x) * 3).subarray(0, 3)],
    };
  });
}
