import { type Call, type Verdict, VIDEO_CONDITIONS } from "@sidejudge/core";

const WORST_FIRST: Call[] = ["fail", "unclear", "pass"];
const ABOUT_THE_VIDEO = ["visible", ...VIDEO_CONDITIONS];

function worst(calls: Call[]): Call | null {
  return WORST_FIRST.find((call) => calls.includes(call)) ?? null;
}

/** The video's light stays off until the server has made the checks that only it can. */
function videoLight({ reps, conditions }: Verdict): Call | null {
  // Without a rep the checks have nothing to go on, which is no fault of the video.
  if (reps.length === 0) return null;
  const checked = conditions.filter(({ id }) => ABOUT_THE_VIDEO.includes(id));
  if (checked.some(({ met }) => !met)) return "fail";
  return checked.some(({ id }) => id !== "visible") ? "pass" : null;
}

/** A verdict as three lights. Depth and lockout each show the set's worst rep. */
export function verdictLights(
  verdict: Verdict,
): Record<"depth" | "lockout" | "video", Call | null> {
  return {
    depth: worst(verdict.reps.map(({ depth }) => depth)),
    lockout: worst(verdict.reps.map(({ lockout }) => lockout)),
    video: videoLight(verdict),
  };
}
