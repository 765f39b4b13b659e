import { z } from "zod";

import { userSchema } from "./account";
import type { Endpoint } from "./endpoint";
import { emailField, newPasswordField, passwordField } from "./fields";

const tokenField = z.string().trim().min(1).max(400);

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const authEndpoints = {
  getSignInMethods: {
    method: "get",
    path: "/auth/methods",
    summary: "Learn whether this server sends magic links",
    access: "public",
    response: z.object({ magicLink: z.boolean() }),
  },
  signUp: {
    method: "post",
    path: "/auth/signup",
    summary: "Create an account",
    access: "public",
    body: z.object({ email: emailField, password: newPasswordField }),
    response: sessionSchema,
  },
  logIn: {
    method: "post",
    path: "/auth/login",
    summary: "Sign in with a password",
    access: "public",
    body: z.object({ email: emailField, password: passwordField }),
    response: sessionSchema,
  },
  sendMagicLink: {
    method: "post",
    path: "/auth/magic",
    summary: "Email a sign-in link",
    access: "public",
    body: z.object({ email: emailField }),
  },
  verifyMagicLink: {
    method: "post",
    path: "/auth/magic/verify",
    summary: "Sign in with a link's token, once",
    access: "public",
    body: z.object({ token: tokenField }),
    response: sessionSchema,
  },
  refreshSession: {
    method: "post",
    path: "/auth/refresh",
    summary: "Trade a refresh token for a new pair",
    access: "public",
    body: z.object({ refreshToken: tokenField }),
    response: sessionSchema,
  },
  logOut: {
    method: "post",
    path: "/auth/logout",
    summary: "End one sign-in",
    access: "public",
    body: z.object({ refreshToken: tokenField }),
  },
} as const satisfies Record<string, Endpoint>;
