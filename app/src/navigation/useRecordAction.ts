import { useNavigation } from "@react-navigation/native";

/** What an empty list offers, from a tab or from a screen over the tabs. */
export function useRecordAction(): { label: string; onPress: () => void } {
  const navigation = useNavigation();
  return {
    label: "Record a lift",
    onPress: () => navigation.navigate("Tabs", { screen: "Record" }, { pop: true }),
  };
}
