import { useNavigation } from "@react-navigation/native";
import type { LiftSummary } from "@sidejudge/core";
import type { ReactElement } from "react";

import { Section } from "@/components/common/Section";
import { Button } from "@/components/ui/button";

import { RecordList } from "./RecordList";

const SHOWN = 3;

export function LatestRecords({
  records,
}: {
  records: readonly LiftSummary[];
}): ReactElement | null {
  const navigation = useNavigation();
  if (records.length === 0) return null;
  const latest = [...records]
    .sort((a, b) => Date.parse(b.recordedAt) - Date.parse(a.recordedAt))
    .slice(0, SHOWN);
  return (
    <Section
      title="Personal records"
      action={
        records.length > SHOWN && (
          <Button
            variant="ghost"
            label={`See all ${records.length}`}
            className="-my-3 -mr-4"
            onPress={() => navigation.navigate("Records")}
          />
        )
      }
    >
      <RecordList label="Personal records" records={latest} />
    </Section>
  );
}
