import { StackActions, useNavigation } from "@react-navigation/native";

/** Goes back, or, from a linked screen that has nothing under it, to the first screen there is. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    const [first] = navigation.getState()?.routeNames ?? [];
    if (navigation.canGoBack()) navigation.goBack();
    else if (first) navigation.dispatch(StackActions.replace(first));
  };
}
