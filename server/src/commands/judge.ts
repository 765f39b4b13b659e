import { existsSync, statSync } from "node:fs";

import { type Discipline, DISCIPLINES, LIMITS } from "@sidejudge/core";
import { Command, InvalidArgumentError } from "commander";

import { describeVerdict } from "./verdict-text";
import { createVideoJudge } from "../services/judging";
import { requireFfmpeg } from "../services/video";

type JudgeFlags = { discipline: Discipline; reps?: number; json?: boolean };

function parseDiscipline(text: string): Discipline {
  const discipline = DISCIPLINES.find((name) => name === text.trim().toLowerCase());
  if (!discipline) throw new InvalidArgumentError(`Choose one of ${DISCIPLINES.join(", ")}.`);
  return discipline;
}

function parseReps(text: string): number {
  const reps = Number(text);
  const { min, max } = LIMITS.reps;
  if (Number.isInteger(reps) && reps >= min && reps <= max) return reps;
  throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
}

function parseFile(file: string): string {
  if (existsSync(file) && statSync(file).isFile()) return file;
  throw new InvalidArgumentError("There is no such file.");
}

async function judgeClip(videoPath: string, flags: JudgeFlags, command: Command): Promise<void> {
  const { discipline, reps: claimedReps, json } = flags;
  const videoJudge = createVideoJudge({ threads: 1 });
  const { verdict } = await videoJudge
    .judge({ videoPath, discipline, claimedReps })
    .finally(() => videoJudge.close())
    .catch(async (error: Error) => {
      await requireFfmpeg();
      return command.error(error.message);
    });
  console.log(json ? JSON.stringify(verdict) : describeVerdict(verdict, discipline));
}

export const judgeCommand = new Command("judge")
  .description("judge a video file, as the server does")
  .argument("<clip>", "an MP4, MOV or WebM file", parseFile)
  .requiredOption("-d, --discipline <name>", DISCIPLINES.join(", "), parseDiscipline)
  .option("-r, --reps <count>", "the number of reps claimed", parseReps)
  .option("--json", "print the whole verdict as one JSON object")
  .action(judgeClip);
