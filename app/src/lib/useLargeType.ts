import { useWindowDimensions } from "react-native";

/** Whether the system's text size is so large that a row must give its words the whole width. */
export function useLargeType(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}
