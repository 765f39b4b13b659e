import { emailField } from "@sidejudge/core";
import { z } from "zod";

import { findUser, updateUser } from "./repository";
import type { Database } from "../../db/types";
import { OperatorError } from "../../operator-error";

export const appointmentSchema = z.object({ email: z.string(), isModerator: z.boolean() });
export type Appointment = z.infer<typeof appointmentSchema>;

/** For the command line only. Resolves to a sentence that says what was done. */
export async function changeModerator(
  db: Database,
  { email: typed, isModerator }: Appointment,
): Promise<string> {
  const { data: email } = emailField.safeParse(typed);
  const user = email ? await findUser(db, { email }) : undefined;
  if (!user) throw new OperatorError(`No account has the address ${typed}.`);
  await updateUser(db, user.id, { isModerator });
  return `${user.email} is ${isModerator ? "now" : "no longer"} a moderator.`;
}
