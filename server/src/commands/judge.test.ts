import { spawnSync } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { verdictSchema } from "@sidejudge/core";
import { expect, test } from "vitest";

import { lifterVideo } from "../../../test/lifter";
import { runCommand } from "../../../test/server/process";
import { HAS_SHARED_MATERIAL, sharedClip } from "../../../test/shared-material";
import { PACKAGE_DIR } from "../paths";

const NO_VIDEO = fileURLToPath(import.meta.url);

const judge = (...args: string[]) => runCommand(["judge", ...args], {});

test("prints a verdict to read, for a discipline in any letter case", async () => {
  const clip = await lifterVideo({ discipline: "squat", reps: 1 });
  const { code, output } = await judge("--discipline", "SQUAT", "--reps", "2", clip);
  expect(code).toBe(0);
  expect(output).toMatch(/^Squat: 100\/100, not verified\n\nReps\n {2}1\. depth pass at 2\.\d s/);
  expect(output).toMatch(/no +reps /);
});

test.skipIf(!HAS_SHARED_MATERIAL).each([
  ["squat-17", true, ["pass", "pass", "pass"]],
  ["squat-31", false, ["fail"]],
])("prints %s as one JSON object and nothing else", async (id, verified, depths) => {
  const { output } = await judge("--discipline", "squat", "--json", sharedClip(id));
  const reps = depths.map((depth) => ({ depth, lockout: "pass" }));
  expect(verdictSchema.parse(JSON.parse(output))).toMatchObject({ verified, reps });
});

test.each([
  ["squat, bench, deadlift, ohp", ["--discipline", "curl", NO_VIDEO]],
  ["from 1 to 10", ["--discipline", "squat", "--reps", "2.5", NO_VIDEO]],
  ["no such file", ["--discipline", "squat", "missing.mp4"]],
  ["no such file", ["--discipline", "squat", `${NO_VIDEO}/inside.mp4`]],
  ["not a video", ["--discipline", "squat", NO_VIDEO]],
])("fails with one line: %s", async (cause, args) => {
  const { code, output } = await judge(...args);
  expect({ code, lines: output.split("\n") }).toEqual({
    code: 1,
    lines: [expect.stringContaining(cause)],
  });
});

test("under npm, looks for a clip where the command was typed", () => {
  const args = ["dev/judge.mjs", "judge", "--discipline", "squat", path.basename(NO_VIDEO)];
  const env = { ...process.env, INIT_CWD: path.dirname(NO_VIDEO) };
  const { stderr } = spawnSync(process.execPath, args, { cwd: PACKAGE_DIR, env, encoding: "utf8" });
  expect(stderr).toContain("not a video");
});
