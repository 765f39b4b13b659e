import { FREQUENT_FAULT_WEEKS, type Progress } from "@sidejudge/core";
import type { ReactElement } from "react";

import { Section } from "@/components/common/Section";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { countOf } from "@/lib/format";

const PERIOD = `the last ${FREQUENT_FAULT_WEEKS} weeks`;

export function FrequentFault({ fault }: { fault: Progress["frequentFault"] }): ReactElement {
  return (
    <Section title="Most frequent fault">
      <Card className="gap-2">
        {fault ? (
          <>
            <Text variant="panel">{fault.title}</Text>
            <Text>{fault.cue}</Text>
            <Text variant="detail" tone="amber">
              {`${fault.lifts} of ${countOf(fault.outOf, "lift")} in ${PERIOD}`}
            </Text>
          </>
        ) : (
          <Text tone="muted">{`No fault was found in ${PERIOD}.`}</Text>
        )}
      </Card>
    </Section>
  );
}
