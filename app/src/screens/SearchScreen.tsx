import { matchKey } from "@sidejudge/core";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

import { EmptyView } from "@/components/common/EmptyView";
import { Screen } from "@/components/common/Screen";
import { SearchBox } from "@/components/common/SearchBox";
import { SearchResults } from "@/features/search/components/SearchResults";
import { useDebounced } from "@/lib/useDebounced";
import type { ScreenProps } from "@/navigation/routes";

export function SearchScreen({ route, navigation }: ScreenProps<"Search">): ReactElement {
  const [text, setText] = useState(route.params?.q ?? "");
  // In the address, so that a reload finds the same.
  const q = useDebounced(text) || undefined;
  useEffect(() => navigation.setParams({ q }), [navigation, q]);

  return (
    <Screen title="Search" scroll={false}>
      <View className="p-4 pb-2">
        <SearchBox label="Search athletes and gyms" value={text} onChangeText={setText} autoFocus />
      </View>
      {matchKey(text) ? (
        <SearchResults text={text} />
      ) : (
        <EmptyView
          icon="users"
          message="Find an athlete to follow, or a gym to see its leaderboard."
        />
      )}
    </Screen>
  );
}
