import {
  API,
  type Endpoint,
  type EndpointName,
  type Lift,
  type LiftComment,
} from "@sidejudge/core";
import { afterEach, describe, expect, it } from "vitest";

import { type Client, type Member, newLift } from "../../../test/server";
import type { AnyRequest } from "../../../test/server/client";
import { on } from "../../../test/server/pages";
import { serverForFile } from "../../../test/server/suite";
import { reports } from "../db/schema/reports";

const ROLES = ["owner", "follower", "stranger", "blocked", "moderator"] as const;
type Role = (typeof ROLES)[number];

const UNBLOCKED: Role[] = ["owner", "follower", "stranger", "moderator"];

/** Who sees the owner's lift in each state. An orphaned lift's owner has deleted their account. */
const AUDIENCE = {
  public: UNBLOCKED,
  followers: ["owner", "follower"],
  private: ["owner"],
  hidden: ["owner", "moderator"],
  deleted: [],
  orphaned: [],
} satisfies Record<string, Role[]>;
type State = keyof typeof AUDIENCE;

/** A lift, and its owner's comment on it. */
type Content = { state: State; lift: Lift; comment: LiftComment };
type Situation = Content & { role: Role; viewer: Member; sees: boolean; owns: boolean };

type Rule = {
  request?: (situation: Situation) => AnyRequest;
  status: (situation: Situation) => number;
  /** When the answer names the lift. By default it never may. */
  names?: (situation: Situation) => boolean;
};

const server = await serverForFile();
const cast = {
  owner: await server.athlete({ displayName: "Owner" }),
  follower: await server.athlete(),
  stranger: await server.athlete(),
  blocked: await server.athlete(),
  moderator: await server.moderator(),
};
const leaver = await server.athlete();
const GYM = { name: "Barbell Club", town: "Ulm", country: "DE" };
const gym = await cast.owner.call(API.createGym, { body: GYM });

/** Each is a PR and heavier than the one before, so that a leak would show among the bests. */
async function addContent(state: State, index: number): Promise<Content> {
  const owner = state === "orphaned" ? leaver : cast.owner;
  const visibility = state === "followers" || state === "private" ? state : "public";
  const lift = await server.scoredLift(owner, {
    visibility,
    weightKg: 100 + index,
    reps: 1 + index,
  });
  const comment = await owner.call(API.addComment, { ...on(lift), body: { body: state } });
  if (state === "hidden") {
    const body = { targetType: "lift", targetId: lift.id, action: "hide" };
    await cast.moderator.call(API.moderate, { body });
  }
  if (state === "deleted") await owner.call(API.deleteLift, on(lift));
  if (state === "orphaned") await owner.call(API.deleteAccount);
  return { state, lift, comment };
}

for (const fan of [cast.follower, cast.blocked]) {
  for (const athlete of [cast.owner, leaver]) await fan.call(API.follow, on(athlete));
}
await cast.owner.call(API.block, on(cast.blocked));
const contents: Content[] = [];
for (const state of Object.keys(AUDIENCE))
  contents.push(await addContent(state as State, contents.length));

const situations = contents.flatMap((content) =>
  ROLES.toReversed().map((role): Situation => {
    const sees = AUDIENCE[content.state].some((member) => member === role);
    return { ...content, role, viewer: cast[role], sees, owns: sees && role === "owner" };
  }),
);

const sees = (situation: Situation) => situation.sees;
const owns = (situation: Situation) => situation.owns;
const always = (status: number, request?: AnyRequest): Rule => ({
  status: () => status,
  request: () => ({ ...request }),
});

function forAudience(status: number, request?: AnyRequest): Rule {
  return {
    request: ({ lift }) => ({ ...request, params: { id: lift.id, kind: "clap" } }),
    status: ({ sees }) => (sees ? status : 404),
  };
}

function forOwner(status: number, request?: AnyRequest): Rule {
  const others = forAudience(403, request);
  return { ...others, status: (situation) => (situation.owns ? status : others.status(situation)) };
}

function onProfile(status: number): Rule {
  return {
    request: () => on(cast.owner),
    status: ({ role }) => (role === "blocked" ? 404 : status),
  };
}

/** Rules run in this order, with those that destroy something last. */
const RULES: Record<EndpointName, Rule> = {
  getHealth: always(200),
  getOpenApi: always(200),
  getSignInMethods: always(200),
  signUp: always(422, { body: {} }),
  logIn: always(422, { body: {} }),
  sendMagicLink: always(422, { body: {} }),
  verifyMagicLink: always(422, { body: {} }),
  refreshSession: always(401, { body: { refreshToken: "none" } }),
  logOut: always(204, { body: { refreshToken: "none" } }),

  getMe: always(200),
  updateMe: always(200, { body: { isModerator: true } }),
  setAvatar: always(422, { form: {} }),
  removeAvatar: always(200),
  setPassword: always(422, { body: {} }),
  listGyms: always(200),
  getGym: always(200, on(gym)),
  createGym: always(200, { body: GYM }),
  search: always(200, { query: { q: "owner" } }),
  listBlocked: always(200),
  countUnread: always(200),
  markRead: always(200, { body: {} }),
  listNotifications: { ...always(200), names: owns },
  listRecords: { ...always(200), names: owns },
  getProgress: { ...always(200, { query: { discipline: "squat" } }), names: owns },
  exportAccount: { ...always(200), names: owns },
  exportLifts: { ...always(200), names: owns },

  getFeed: { ...always(200), names: ({ role, sees }) => sees && role === "follower" },
  getLeaderboard: { ...always(200), names: ({ state, sees }) => sees && state === "public" },
  getAthlete: {
    ...onProfile(200),
    names: (situation) =>
      situation === situations.findLast(({ role, sees }) => sees && role === situation.role),
  },
  listAthleteLifts: { ...onProfile(200), names: sees },
  listFollowers: onProfile(200),
  listFollowing: onProfile(200),

  createLift: {
    request: ({ lift }) => ({ body: newLift({ id: lift.id }) }),
    status: ({ owns }) => (owns ? 200 : 409),
    names: owns,
  },
  getLift: { ...forAudience(200), names: sees },
  getLiftTrack: forAudience(200),
  getMedia: {
    ...forAudience(200),
    request: ({ lift, viewer }) => {
      const url = new URL(server.ctx.media.url(lift.videoKey, viewer.id)!, server.url);
      return {
        params: { key: url.pathname.split("/").at(-1) },
        query: Object.fromEntries(url.searchParams),
      };
    },
    names: sees,
  },
  listComments: { ...forAudience(200), names: sees },
  addComment: { ...forAudience(200, { body: { body: "Strong" } }), names: sees },
  react: forAudience(204),
  unreact: forAudience(204),
  updateLift: { ...forOwner(200, { body: { caption: "Mine" } }), names: owns },
  uploadChunk: { ...forOwner(200, { form: { fields: { videoBytes: 1 } } }), names: owns },
  retryAnalysis: { ...forOwner(200), names: owns },
  startShareRender: forOwner(422, { form: {} }),
  getShareRender: forOwner(404),

  listModerationCases: {
    request: () => ({ query: { list: "hidden" } }),
    status: ({ role }) => (role === "moderator" ? 200 : 403),
    names: ({ role, state }) => role === "moderator" && state === "hidden",
  },
  moderate: {
    request: ({ lift }) => ({ body: { targetType: "lift", targetId: lift.id, action: "dismiss" } }),
    status: (situation) =>
      situation.role === "moderator" ? forAudience(204).status(situation) : 403,
  },
  report: {
    // Split between the two kinds of target, so that neither gets the three reports that hide it.
    request: ({ lift, comment, role }) => {
      const [targetType, { id }] = role === "stranger" ? ["comment", comment] : ["lift", lift];
      return { body: { targetType, targetId: id, reason: "Spam" } };
    },
    status: ({ sees, owns, state }) => (owns ? 422 : sees && state !== "hidden" ? 200 : 404),
    names: ({ sees, owns, state, role }) =>
      sees && !owns && state !== "hidden" && role !== "stranger",
  },

  deleteComment: { ...forOwner(204), request: ({ comment }) => on(comment) },
  deleteLift: forOwner(204),
  follow: {
    ...onProfile(204),
    status: ({ role }) => ({ owner: 422, blocked: 404 })[role as string] ?? 204,
  },
  unfollow: always(204, on(cast.owner)),
  block: { ...onProfile(204), status: ({ role }) => (role === "owner" ? 422 : 204) },
  unblock: always(204, on(cast.owner)),
  deleteAccount: { status: ({ state }) => (state === "public" ? 204 : 401) },
};

// An open report would widen what the moderator sees.
afterEach(() => server.ctx.db.delete(reports));

it("has a rule for every route", () => {
  expect(Object.keys(RULES).sort()).toEqual(Object.keys(API).sort());
});

it.each(ROLES)("shows the %s only what is public in Discover and in search", async (role) => {
  const visible = UNBLOCKED.includes(role);
  const feed = await cast[role].call(API.getFeed, { query: { scope: "discover" } });
  expect(feed.items).toMatchObject(visible ? [{ id: contents[0]!.lift.id }] : []);
  const hitsFor = async (q: string) => (await cast[role].call(API.search, { query: { q } })).items;
  expect(await hitsFor("owner")).toMatchObject(visible ? [{ id: cast.owner.id }] : []);
  expect(await hitsFor(leaver.user.displayName!)).toEqual([]);
  expect((await cast[role].send(API.getAthlete, on(leaver))).status).toBe(404);
});

describe.each(Object.entries(RULES))("%s", (name, { request, status, names }) => {
  const endpoint: Endpoint = API[name as EndpointName];

  async function outcome(client: Client, situation: Situation) {
    const answer = await client.send(endpoint, request?.(situation));
    return { status: answer.status, namesLift: answer.text.includes(situation.lift.id) };
  }

  it("gives nothing away to someone signed out", async () => {
    for (const situation of situations.filter(({ role }) => role === "owner")) {
      // All that such a visitor could hold is a media URL signed for an account that is gone.
      const refusal =
        { public: status(situation), signedUrl: 404 }[endpoint.access as string] ?? 401;
      const seen = await outcome(server.signedOut, { ...situation, viewer: leaver });
      expect(seen, situation.state).toEqual({ status: refusal, namesLift: false });
    }
  });

  it("answers each role as it should, for each state of a lift", async () => {
    for (const situation of situations) {
      const due = { status: status(situation), namesLift: names?.(situation) ?? false };
      const label = `${situation.role} on a ${situation.state} lift`;
      expect(await outcome(situation.viewer, situation), label).toEqual(due);
    }
  });
});
