import type { User } from "@sidejudge/core";

import { useSession } from "@/services/session/store";

type OnboardingField = "displayName" | "sex" | "bodyweightKg" | "country";
export type AthleteAccount = User & { [Field in OnboardingField]: NonNullable<User[Field]> };

/** The signed-in user as the device last knew them, so also offline. */
export function useAccount(): User {
  const user = useSession((session) => session.lastUser);
  if (!user) throw new Error("This screen needs a signed-in user.");
  return user;
}

function isAthlete(user: User): user is AthleteAccount {
  return user.onboarded;
}

/** The same, for the screens that come after onboarding. */
export function useAthleteAccount(): AthleteAccount {
  const user = useAccount();
  if (!isAthlete(user)) throw new Error("This screen needs a finished profile.");
  return user;
}
