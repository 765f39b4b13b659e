import { useNavigation } from "@react-navigation/native";
import type { BoardRow } from "@sidejudge/core";
import { type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { SavedListBanner } from "@/components/common/SavedListBanner";
import { TabList } from "@/components/common/TabList";
import type { FilterProps } from "@/navigation/useRouteFilter";

import type { BoardChoice } from "../boardChoice";
import { EmptyBoard } from "./EmptyBoard";
import { ColumnHeads, RankRow } from "./RankRow";
import { TotalSheet } from "./TotalSheet";
import { useBoard } from "../hooks/useBoard";

/** One board's rows, with the viewer's own docked below them. */
export function Rankings({ filter, onChange }: FilterProps<BoardChoice>): ReactElement {
  const navigation = useNavigation();
  const board = useBoard(filter);
  const firstPage = board.data?.pages[0];
  const [total, setTotal] = useState<BoardRow | null>(null);

  function openLift(liftId: string): void {
    setTotal(null);
    navigation.navigate("LiftDetail", { liftId });
  }

  const openRow = useLatestCallback((row: BoardRow) => {
    const [first, second] = row.lifts;
    if (first && !second) openLift(first.id);
    else setTotal(row);
  });
  const renderRow = useCallback(
    (row: BoardRow) => <RankRow row={row} onOpen={openRow} />,
    [openRow],
  );

  return (
    <>
      <SavedListBanner query={board} />
      <TabList
        query={board}
        keyOf={(row) => `${row.rank}:${row.athlete.id}`}
        renderItem={renderRow}
        header={firstPage?.items.length ? <ColumnHeads /> : undefined}
        empty={<EmptyBoard filter={filter} onChange={onChange} />}
      />
      {firstPage?.own && (
        <View role="group" aria-label="Your rank" className="border-t border-lime/30 bg-lime/10">
          {renderRow(firstPage.own)}
        </View>
      )}
      {total && <TotalSheet total={total} onOpenLift={openLift} onClose={() => setTotal(null)} />}
    </>
  );
}
