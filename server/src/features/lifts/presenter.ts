import type { Lift, LiftSummary, Page, ReactionKind } from "@sidejudge/core";

import { findLiftCards, type LiftCard } from "./card-repository";
import { localRecordedAt } from "./recorded-at";
import { findVerdicts } from "./verdict-repository";
import type { Context } from "../../context";
import type { Viewer } from "../../http/route";
import { presentAthlete } from "../athletes/presenter";

function summarise(ctx: Context, viewer: Viewer, card: LiftCard): LiftSummary {
  const { lift, tallies } = card;
  const countOf = (kind: ReactionKind) => tallies.find((tally) => tally.kind === kind)?.count ?? 0;
  return {
    id: lift.id,
    userId: lift.userId,
    athlete: presentAthlete(ctx, viewer, card.athlete),
    discipline: lift.discipline,
    weightKg: lift.weightKg,
    reps: lift.reps,
    bodyweightKg: lift.bodyweightKg,
    sex: lift.sex,
    dots: lift.dots,
    weightClass: lift.weightClass,
    videoKey: lift.videoKey,
    thumbKey: lift.thumbKey,
    videoUrl: ctx.media.url(lift.videoKey, viewer.id),
    thumbUrl: ctx.media.url(lift.thumbKey, viewer.id),
    durationS: lift.durationS,
    caption: lift.caption,
    visibility: lift.visibility,
    status: lift.status,
    formScore: lift.formScore,
    verified: lift.verified,
    verifiedRevoked: lift.verifiedRevoked,
    isPR: lift.isPR && lift.userId === viewer.id,
    country: lift.country,
    town: lift.town,
    gymId: lift.gymId,
    gymName: card.gymName,
    hidden: lift.hidden,
    reactionCounts: { clap: countOf("clap"), fire: countOf("fire"), flex: countOf("flex") },
    ownReactions: tallies.filter((tally) => tally.own).map((tally) => tally.kind),
    commentCount: card.commentCount,
    recordedAt: localRecordedAt(lift),
    postedAt: lift.postedAt?.toISOString() ?? null,
    createdAt: lift.createdAt.toISOString(),
  };
}

/** Those of the lifts that the viewer may see, as lists show them. */
export async function presentSummaries(
  ctx: Context,
  viewer: Viewer,
  liftIds: string[],
): Promise<LiftSummary[]> {
  const cards = await findLiftCards(ctx.db, viewer, liftIds);
  return cards.map((card) => summarise(ctx, viewer, card));
}

export async function presentLiftPage(
  ctx: Context,
  viewer: Viewer,
  liftIds: Page<string>,
): Promise<Page<LiftSummary>> {
  return { ...liftIds, items: await presentSummaries(ctx, viewer, liftIds.items) };
}

/** Those of the lifts that the viewer may see, each with its verdict. */
export async function presentLifts(
  ctx: Context,
  viewer: Viewer,
  liftIds: string[],
): Promise<Lift[]> {
  const cards = await findLiftCards(ctx.db, viewer, liftIds);
  const rows = cards.map((card) => card.lift);
  const verdicts = await findVerdicts(ctx.db, rows);
  return cards.map((card) => ({
    ...summarise(ctx, viewer, card),
    verdict: verdicts.get(card.lift.id) ?? null,
    failure: card.lift.failure,
  }));
}
