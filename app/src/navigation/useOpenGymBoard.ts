import { useNavigation } from "@react-navigation/native";

/** Opens the Leaderboard tab narrowed to a gym, and closes the screens over the tabs. */
export function useOpenGymBoard(): (gymId: string) => void {
  const navigation = useNavigation();
  return (gymId) =>
    navigation.navigate("Tabs", { screen: "Leaderboard", params: { gymId } }, { pop: true });
}
