import type { Athlete, LiftSummary, Page } from "@sidejudge/core";

import { requireVisibleAthlete } from "./access";
import { presentAthlete } from "./presenter";
import { findBestLiftIds, findLiftIds, findProfile } from "./repository";
import type { Context } from "../../context";
import { notFound } from "../../http/errors";
import type { Viewer } from "../../http/route";
import { presentLiftPage, presentSummaries } from "../lifts/presenter";

export async function readAthlete(
  ctx: Context,
  viewer: Viewer,
  athleteId: string,
): Promise<Athlete> {
  const [profile, bestIds] = await Promise.all([
    findProfile(ctx.db, viewer, athleteId),
    findBestLiftIds(ctx.db, viewer, athleteId),
  ]);
  if (!profile) throw notFound("athlete");
  const { athlete, ...facts } = profile;
  const bests = await presentSummaries(ctx, viewer, bestIds);
  return { ...presentAthlete(ctx, viewer, athlete), ...facts, bests };
}

export async function listAthleteLifts(
  ctx: Context,
  viewer: Viewer,
  athleteId: string,
  cursor?: string,
): Promise<Page<LiftSummary>> {
  await requireVisibleAthlete(ctx.db, viewer, athleteId);
  return presentLiftPage(ctx, viewer, await findLiftIds(ctx.db, viewer, athleteId, cursor));
}
