import type { AthleteSummary } from "@sidejudge/core";

import type { Context } from "../../context";
import { type UserRow, users } from "../../db/schema/users";
import type { Viewer } from "../../http/route";

/** What to select of a user who is named on a card, a row or a comment. */
export const ATHLETE_COLUMNS = {
  id: users.id,
  displayName: users.displayName,
  avatarKey: users.avatarKey,
  country: users.country,
  town: users.town,
};
export type NamedAthlete = Pick<UserRow, keyof typeof ATHLETE_COLUMNS>;

export function presentAthlete(
  ctx: Context,
  viewer: Pick<Viewer, "id">,
  athlete: NamedAthlete,
): AthleteSummary {
  return {
    id: athlete.id,
    displayName: athlete.displayName ?? "",
    avatarUrl: ctx.media.url(athlete.avatarKey, viewer.id),
    country: athlete.country ?? "",
    town: athlete.town,
  };
}
