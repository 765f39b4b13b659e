import { useNavigation } from "@react-navigation/native";
import type { SearchHit } from "@sidejudge/core";
import type { ReactElement } from "react";

import { AthleteRow } from "@/components/common/AthleteRow";
import { EmptyView } from "@/components/common/EmptyView";
import { PagedList } from "@/components/common/PagedList";
import { GymRow } from "@/features/gyms/components/GymRow";
import { useOpenGymBoard } from "@/navigation/useOpenGymBoard";

import { useSearch } from "../hooks/useSearch";

export function SearchResults({ text }: { text: string }): ReactElement {
  const navigation = useNavigation();
  const openGymBoard = useOpenGymBoard();
  const hits = useSearch(text);

  function open({ type, id }: SearchHit): void {
    if (type === "athlete") navigation.navigate("Athlete", { userId: id });
    else openGymBoard(id);
  }

  return (
    <PagedList
      query={hits}
      keyOf={(hit) => hit.id}
      getItemType={(hit) => hit.type}
      renderItem={(hit) =>
        hit.type === "athlete" ? (
          <AthleteRow athlete={hit} onPress={() => open(hit)} />
        ) : (
          <GymRow gym={hit} onPress={() => open(hit)} />
        )
      }
      empty={
        <EmptyView icon="search" message="No athlete or gym has that name. Try fewer letters." />
      }
    />
  );
}
