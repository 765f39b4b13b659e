import { API } from "@sidejudge/core";

import { setAvatar, switchAvatar } from "./avatar";
import { deleteAccount } from "./deletion";
import { changeProfile } from "./profile";
import { readUser } from "./user";
import { type Route, route } from "../../http/route";
import { setPassword } from "../auth/passwords";

export const accountRoutes: Route[] = [
  route(API.getMe, (ctx, { viewer }) => readUser(ctx, viewer.id)),
  route(API.updateMe, async (ctx, { viewer, body }) => {
    await changeProfile(ctx, viewer.id, body);
    return readUser(ctx, viewer.id);
  }),
  route(API.setAvatar, async (ctx, { viewer, file }) => {
    await setAvatar(ctx, viewer.id, file);
    return readUser(ctx, viewer.id);
  }),
  route(API.removeAvatar, async (ctx, { viewer }) => {
    await switchAvatar(ctx, viewer.id, null);
    return readUser(ctx, viewer.id);
  }),
  route(API.setPassword, async (ctx, { viewer, body }) => {
    await setPassword(ctx, viewer, body);
    return readUser(ctx, viewer.id);
  }),
  route(API.deleteAccount, (ctx, { viewer }) => deleteAccount(ctx, viewer.id)),
];
