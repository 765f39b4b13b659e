import { type SavingForm, useSavingForm } from "@/lib/forms";

import { profileChanges, profileFormSchema } from "../profileForm";
import { useAthleteAccount } from "./useAccount";
import { useUpdateAccount } from "./useUpdateAccount";

export function useProfileForm(): SavingForm<typeof profileFormSchema> {
  const { displayName, sex, country, town, gym } = useAthleteAccount();
  const update = useUpdateAccount({ silent: true });
  return useSavingForm(
    profileFormSchema,
    { displayName, sex, country, town: town ?? "", gym },
    (profile) => update.mutateAsync(profileChanges(profile)),
  );
}
