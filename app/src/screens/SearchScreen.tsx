import { matchKey } from "@sidejudge/core";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { EmptyView } from "@/components/common/EmptyView";
import { Screen } from "@/components/common/Screen";
import { SearchBox } from "@/components/common/SearchBox";
import { SearchResults } from "@/features/search/components/SearchResults";

export function SearchScreen(): ReactElement {
  const [text, setText] = useState("");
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
