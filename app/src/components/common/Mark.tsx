import type { ReactElement } from "react";
import { View } from "react-native";

/** Sidejudge's mark: three referee lights in their housing. */
export function Mark(): ReactElement {
  return (
    <View
      aria-hidden
      className="flex-row gap-1.5 self-start rounded-full border-[3px] border-ink px-2 py-1.5"
    >
      <View className="size-[22px] rounded-full bg-lime" />
      <View className="size-[22px] rounded-full bg-lime" />
      <View className="size-[22px] rounded-full bg-lime" />
    </View>
  );
}
