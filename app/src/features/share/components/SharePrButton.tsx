import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";

type SharePrButtonProps = { liftId: string; variant: "primary" | "outline" };

export function SharePrButton({ liftId, variant }: SharePrButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon="share"
      label="Share PR"
      className="flex-1"
      onPress={() => navigation.navigate("SharePr", { liftId })}
    />
  );
}
