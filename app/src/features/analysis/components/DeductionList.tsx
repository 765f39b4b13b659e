import type { Deduction } from "@sidejudge/core";
import type { ReactElement } from "react";

import { Text } from "@/components/ui/text";
import { joinDetails } from "@/lib/format";

import { FindingRow, Findings } from "./Findings";

function repNumbers(repIndices: number[]): string | null {
  if (repIndices.length === 0) return null;
  const numbers = repIndices.map((index) => index + 1).join(", ");
  return `${repIndices.length === 1 ? "rep" : "reps"} ${numbers}`;
}

export function DeductionList({ deductions }: { deductions: Deduction[] }): ReactElement | null {
  if (deductions.length === 0) return null;
  return (
    <Findings title="Deductions" aside="From 100">
      {deductions.map(({ fault, title, cue, points, repIndices }) => (
        <FindingRow
          key={fault}
          title={joinDetails(title, repNumbers(repIndices))}
          text={cue}
          trailing={<Text variant="number" tone="red">{`−${points}`}</Text>}
        />
      ))}
    </Findings>
  );
}
