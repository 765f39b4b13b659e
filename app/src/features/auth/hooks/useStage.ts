import { create } from "zustand";

import { useSession } from "@/services/session/store";

/** Steps that are offered once on the way in, and that the server knows nothing of. */
type OfferedStep = "newPassword" | "permissions";

export type Stage = "signedOut" | "onboarding" | OfferedStep | "athlete";

const useOffer = create<{ step: OfferedStep; accountId: string } | null>(() => null);

export function offerStep(step: OfferedStep, accountId: string): void {
  useOffer.setState({ step, accountId });
}

export function finishOfferedStep(): void {
  useOffer.setState(null);
}

/** How far the user is on the way in, which decides the screens that exist. */
export function stageOf(
  { accountId, lastUser } = useSession.getState(),
  offer = useOffer.getState(),
): Stage {
  if (!accountId) return "signedOut";
  const offered = offer?.accountId === accountId && offer.step;
  if (offered === "newPassword") return offered;
  if (!lastUser?.onboarded) return "onboarding";
  return offered || "athlete";
}

export function useStage(): Stage {
  return stageOf(useSession(), useOffer());
}
