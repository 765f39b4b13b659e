import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useUnit } from "@/features/account/hooks/useUnit";
import { liftTitle } from "@/features/lifts/wording";

import { useSetPlan } from "../hooks/useSetPlan";

/** Swaps the screen for the camera, set up as for the last set. */
export function NextSetButton(): ReactElement | null {
  const navigation = useNavigation();
  const unit = useUnit();
  const [plan] = useSetPlan();
  if (!plan) return null;
  return (
    <Button
      variant="outline"
      icon="video"
      label={`Next set: ${liftTitle(plan, unit)}`}
      onPress={() => navigation.dispatch(StackActions.replace("Camera"))}
    />
  );
}
