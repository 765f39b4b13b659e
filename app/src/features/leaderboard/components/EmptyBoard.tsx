import { DISCIPLINE_NAMES } from "@sidejudge/core";
import type { ReactElement } from "react";

import { EmptyView } from "@/components/common/EmptyView";
import { useRecordAction } from "@/navigation/useRecordAction";
import type { FilterProps } from "@/navigation/useRouteFilter";

import { type BoardChoice, EVERYONE, narrowingsOf } from "../boardChoice";

function howToEnter({ discipline, verifiedOnly }: BoardChoice): string {
  if (discipline === "total")
    return "A total takes a verified public squat, bench press and deadlift.";
  const lift = DISCIPLINE_NAMES[discipline].toLowerCase();
  return `Post a ${verifiedOnly ? "verified " : ""}public ${lift} to take first place.`;
}

export function EmptyBoard({ filter, onChange }: FilterProps<BoardChoice>): ReactElement {
  const recordAction = useRecordAction();
  if (narrowingsOf(filter).length > 0) {
    return (
      <EmptyView
        icon="filter"
        message="No one is ranked under these filters yet."
        action={{ label: "Clear filters", onPress: () => onChange(EVERYONE) }}
      />
    );
  }
  return (
    <EmptyView
      icon="award"
      title="No one is ranked yet"
      message={howToEnter(filter)}
      action={recordAction}
    />
  );
}
