import { type Gym, newGymSchema } from "@sidejudge/core";

import { type SavingForm, useSavingForm } from "@/lib/forms";

import { createGym, type NewGym } from "../repositories/gymRepository";

export function useNewGymForm(
  draft: NewGym,
  onCreated: (gym: Gym) => void,
): SavingForm<typeof newGymSchema> {
  return useSavingForm(newGymSchema, draft, (gym) => createGym(gym).then(onCreated));
}
