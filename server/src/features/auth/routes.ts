import { API } from "@sidejudge/core";

import { sendMagicLink, verifyMagicLink } from "./magic-links";
import { logIn, signUp } from "./passwords";
import { logOut, refreshSession } from "./sessions";
import { bearerOf, networkOf } from "../../http/access";
import { localOrigin } from "../../http/origin";
import { type Route, route } from "../../http/route";

export const authRoutes: Route[] = [
  route(API.getSignInMethods, (ctx) => ({ magicLink: ctx.mailer !== null })),
  route(API.signUp, (ctx, { body, request }) => signUp(ctx, body, networkOf(request))),
  route(API.logIn, (ctx, { body, request }) => logIn(ctx, body, networkOf(request))),
  route(API.sendMagicLink, (ctx, { body, request }) =>
    sendMagicLink(ctx, body.email, {
      network: networkOf(request),
      // Never the Host header, with which a caller could aim the link at a server of their own.
      origin: ctx.config.PUBLIC_URL ?? localOrigin(request.socket),
    }),
  ),
  route(API.verifyMagicLink, async (ctx, { body, request }) =>
    verifyMagicLink(ctx, body.token, await bearerOf(ctx, request)),
  ),
  route(API.refreshSession, (ctx, { body }) => refreshSession(ctx, body.refreshToken)),
  route(API.logOut, (ctx, { body }) => logOut(ctx, body.refreshToken)),
];
