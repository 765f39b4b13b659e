import { DISCIPLINE_NAMES, DISCIPLINES } from "@sidejudge/core";
import type { ReactElement } from "react";

import { QueryView } from "@/components/common/QueryView";
import { RowSkeletons } from "@/components/common/RowSkeletons";
import { Screen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { Text } from "@/components/ui/text";
import { RecordList } from "@/features/athletes/components/RecordList";
import { useRecords } from "@/features/athletes/hooks/useRecords";
import { itemsOf } from "@/services/query/usePagedQuery";

export function RecordsScreen(): ReactElement {
  return (
    <Screen title="Personal records">
      <Text tone="muted">
        Your heaviest scored lift for each number of reps. Only you see this list.
      </Text>
      <QueryView query={useRecords()} skeleton={<RowSkeletons className="-mx-4" />}>
        {(pages) =>
          DISCIPLINES.map((discipline) => {
            const name = DISCIPLINE_NAMES[discipline];
            const records = itemsOf(pages).filter((lift) => lift.discipline === discipline);
            return (
              <Section key={discipline} title={name}>
                {records.length > 0 ? (
                  <RecordList label={`${name} records`} records={records} />
                ) : (
                  <Text tone="muted">{`Your first ${name.toLowerCase()} sets one.`}</Text>
                )}
              </Section>
            );
          })
        }
      </QueryView>
    </Screen>
  );
}
