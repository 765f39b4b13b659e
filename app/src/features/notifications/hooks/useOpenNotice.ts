import { useNavigation } from "@react-navigation/native";
import type { Notice } from "@sidejudge/core";

/** Opens what a notification is about. */
export function useOpenNotice(): (notice: Notice) => void {
  const navigation = useNavigation();
  return ({ type, refId }) => {
    if (type === "follow") navigation.navigate("Athlete", { userId: refId });
    else if (type === "analysis") navigation.navigate("AnalysisResult", { liftId: refId });
    else if (type === "comment")
      navigation.navigate("LiftDetail", { liftId: refId, section: "comments" });
    else navigation.navigate("LiftDetail", { liftId: refId });
  };
}
