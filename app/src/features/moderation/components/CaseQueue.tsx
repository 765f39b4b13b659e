import type { ModerationList } from "@sidejudge/core";
import { type ReactElement, useState } from "react";

import { EmptyView } from "@/components/common/EmptyView";
import { PagedList } from "@/components/common/PagedList";
import { Segments } from "@/components/ui/segments";

import { useCases } from "../hooks/useCases";
import type { ItemUnderReview } from "../rulings";
import { CaseCard } from "./CaseCard";
import { RulingSheet } from "./RulingSheet";

const LISTS = [
  { value: "open", label: "Reported" },
  { value: "hidden", label: "Hidden" },
] as const;

const WHEN_EMPTY: Record<ModerationList, string> = {
  open: "No reports are waiting for review.",
  hidden: "No lift or comment is hidden.",
};

export function CaseQueue(): ReactElement {
  const [list, setList] = useState<ModerationList>("open");
  const [reviewed, setReviewed] = useState<ItemUnderReview | null>(null);
  const cases = useCases(list);
  return (
    <>
      <Segments label="List" options={LISTS} value={list} onChange={setList} className="m-4" />
      <PagedList
        key={list}
        query={cases}
        keyOf={({ targetId }) => targetId}
        renderItem={(item) => <CaseCard moderationCase={item} onReview={setReviewed} />}
        empty={
          <EmptyView
            icon="shield"
            message={WHEN_EMPTY[list]}
            action={{ label: "Check again", onPress: cases.refetch }}
          />
        }
      />
      {reviewed && <RulingSheet item={reviewed} onClose={() => setReviewed(null)} />}
    </>
  );
}
