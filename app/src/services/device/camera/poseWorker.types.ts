import type { Discipline, PoseFrame } from "@sidejudge/core";
import type { PixelImage, PoseModels } from "@sidejudge/pose";

export type PoseWorker = {
  load(runtimeUrl: string, modelUrls: PoseModels<string>): Promise<void>;
  /** Forgets whoever was followed before. */
  begin(discipline: Discipline): void;
  track(image: PixelImage, tMs: number): Promise<PoseFrame | null>;
};
