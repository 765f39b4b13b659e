import type { LiftSummary } from "@sidejudge/core";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { SavedListBanner } from "@/components/common/SavedListBanner";
import { SkeletonGroup } from "@/components/common/SkeletonGroup";
import { TabList } from "@/components/common/TabList";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useTakes } from "@/features/queue/hooks/useTakes";

import { LiftTile } from "./LiftTile";
import { useAthleteLifts } from "../hooks/useAthleteLifts";

const COLUMNS = 3;

/** With each tile's own padding of 3, this makes the screen's gutter. */
const GRID_INSET = { paddingHorizontal: 13 };

const SKELETON = (
  <SkeletonGroup className="flex-row gap-1.5 p-[3px]">
    {Array.from({ length: COLUMNS }, (_, column) => (
      <Skeleton key={column} className="h-44 flex-1" />
    ))}
  </SkeletonGroup>
);

function renderTile(lift: LiftSummary): ReactElement {
  return <LiftTile lift={lift} />;
}

type LiftGridProps = {
  userId: string;
  empty: ReactElement;
  /** Reads again what stands above the grid, when the grid is pulled down or retried. */
  onRefresh: () => Promise<unknown>;
  /** The rest of the profile, which scrolls above the grid. */
  children: ReactNode;
};

export function LiftGrid({ userId, empty, onRefresh, children }: LiftGridProps): ReactElement {
  const lifts = useAthleteLifts(userId);
  const takes = useTakes();
  return (
    <>
      <SavedListBanner
        query={lifts}
        onRetry={() => Promise.all([onRefresh(), lifts.refetchFromStart()])}
      />
      <TabList
        query={lifts}
        // A lift that is still on this device has its own row, with its upload's state.
        omit={({ id }) => takes.some((take) => take.lift.id === id)}
        onRefresh={onRefresh}
        numColumns={COLUMNS}
        contentContainerStyle={GRID_INSET}
        keyOf={(lift) => lift.id}
        renderItem={renderTile}
        header={
          <View className="gap-6 px-[3px] pb-2 pt-3">
            {children}
            <Text role="heading" aria-level={2} variant="label">
              Lifts
            </Text>
          </View>
        }
        skeleton={SKELETON}
        empty={empty}
      />
    </>
  );
}
