import type { ComponentProps, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Introduction } from "@/components/common/Introduction";
import { Mark } from "@/components/common/Mark";
import { Screen } from "@/components/common/Screen";

type EntryPageProps = ComponentProps<typeof Introduction> & { children: ReactNode };

/** The frame of the screens on the way to a sign-in. */
export function EntryPage({ children, ...introduction }: EntryPageProps): ReactElement {
  return (
    <Screen kind="bare">
      <View className="w-full max-w-[420px] gap-6 self-center pt-8 sm:pt-24">
        <Mark />
        <Introduction {...introduction} />
        {children}
      </View>
    </Screen>
  );
}
