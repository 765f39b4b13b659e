import { z } from "zod";

import { LIMITS } from "../limits";
import { UNITS } from "../units";
import { NOTIFICATION_TYPES, SEXES } from "../vocabulary";
import type { Endpoint } from "./endpoint";
import {
  blankable,
  bodyweightKgField,
  choice,
  countryField,
  displayNameField,
  heightCmField,
  idField,
  instantField,
  newPasswordField,
  passwordField,
  townField,
} from "./fields";
import { gymSchema } from "./gyms";

/** The signed-in user. What onboarding asks for is null until it is given. */
export const userSchema = z.object({
  id: idField,
  email: z.string(),
  onboarded: z.boolean(),
  /** False after a magic link created or reclaimed the account, until a password is set. */
  hasPassword: z.boolean(),
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  sex: z.enum(SEXES).nullable(),
  bodyweightKg: z.number().nullable(),
  heightCm: z.number().nullable(),
  unit: z.enum(UNITS),
  country: z.string().nullable(),
  town: z.string().nullable(),
  gymId: idField.nullable(),
  gym: gymSchema.nullable(),
  isModerator: z.boolean(),
  autoSaveToLibrary: z.boolean(),
  /** Which types of notification alert, and count on the tab's badge. */
  alerts: z.record(z.enum(NOTIFICATION_TYPES), z.boolean()),
  createdAt: instantField,
});
export type User = z.infer<typeof userSchema>;

export const userChangesSchema = z
  .object({
    displayName: displayNameField,
    sex: choice("Sex category", SEXES),
    bodyweightKg: bodyweightKgField,
    heightCm: heightCmField.nullable(),
    unit: choice("Unit", UNITS),
    country: countryField,
    town: blankable(townField),
    gymId: idField.nullable(),
    autoSaveToLibrary: z.boolean(),
    alerts: z.partialRecord(z.enum(NOTIFICATION_TYPES), z.boolean()),
  })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const accountEndpoints = {
  getMe: {
    method: "get",
    path: "/me",
    summary: "Read the signed-in user",
    access: "account",
    response: userSchema,
  },
  updateMe: {
    method: "patch",
    path: "/me",
    summary: "Change the profile or settings; name, sex, bodyweight and country end onboarding",
    access: "account",
    body: userChangesSchema,
    response: userSchema,
  },
  setAvatar: {
    method: "put",
    path: "/me/avatar",
    summary: "Upload a profile picture",
    access: "athlete",
    form: { fields: z.object({}), file: "image", maxBytes: LIMITS.imageBytes },
    response: userSchema,
  },
  removeAvatar: {
    method: "delete",
    path: "/me/avatar",
    summary: "Remove the profile picture",
    access: "athlete",
    response: userSchema,
  },
  setPassword: {
    method: "put",
    path: "/me/password",
    summary:
      "Set the password and end other sign-ins; just after a magic link the current one is not needed",
    access: "account",
    body: z.object({ currentPassword: passwordField.optional(), password: newPasswordField }),
    response: userSchema,
  },
  exportAccount: {
    method: "get",
    path: "/account/export.json",
    summary: "Download all of the account's data",
    access: "account",
    produces: "application/json",
  },
  exportLifts: {
    method: "get",
    path: "/account/lifts.csv",
    summary: "Download the account's lifts as a spreadsheet",
    access: "account",
    produces: "text/csv",
  },
  deleteAccount: {
    method: "delete",
    path: "/account",
    summary: "Hide the account at once, and purge it",
    access: "account",
  },
} as const satisfies Record<string, Endpoint>;
