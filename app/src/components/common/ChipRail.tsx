import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

/** One line of chips above a list, which scrolls sideways where they don't fit. */
export function ChipRail({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 py-3"
      >
        {children}
      </ScrollView>
    </View>
  );
}
