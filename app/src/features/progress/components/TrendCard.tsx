import type { ProgressPoint } from "@sidejudge/core";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";

import { EmptyView } from "@/components/common/EmptyView";
import { Card } from "@/components/ui/card";
import { Segments } from "@/components/ui/segments";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useUnit } from "@/features/account/hooks/useUnit";
import { countOf, joinDetails } from "@/lib/format";

import { type MetricName, metricOf, trendOf } from "../trend";
import { TrendChart } from "./TrendChart";

const METRIC_CHOICES: { value: MetricName; label: string }[] = [
  { value: "max", label: "Est. 1RM" },
  { value: "dots", label: "DOTS" },
  { value: "form", label: "Form" },
];

export function TrendCard({ lifts }: { lifts: ProgressPoint[] }): ReactElement {
  const [name, setName] = useState<MetricName>("max");
  return (
    <Card className="gap-4 bg-bar">
      <Segments label="Chart" options={METRIC_CHOICES} value={name} onChange={setName} />
      <MetricTrend key={name} name={name} lifts={lifts} />
    </Card>
  );
}

function MetricTrend({ name, lifts }: { name: MetricName; lifts: ProgressPoint[] }): ReactElement {
  const unit = useUnit();
  const metric = useMemo(() => metricOf(name, unit), [name, unit]);
  const { points, caption } = useMemo(() => trendOf(lifts, metric), [lifts, metric]);
  const [touched, setTouched] = useState(Infinity);

  const selected = Math.min(touched, points.length - 1);
  const [first, shown] = [points[0], points[selected]];
  if (!first || !shown) {
    return (
      <EmptyView
        icon="activity"
        message="No rep was seen in these lifts, so there is no form to chart."
      />
    );
  }

  const { format, suffix, ceiling } = metric;
  const gain = shown.value - first.value;
  return (
    <>
      <View className="gap-1">
        <Text variant="label">{shown.label}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="flex-row items-baseline gap-1.5">
            <Text variant="headline">{format(shown.value)}</Text>
            <Text variant="detail" className="text-[13px]">
              {suffix}
            </Text>
          </View>
          {gain !== 0 && (
            <Tag
              tone={gain > 0 ? "lime" : "muted"}
              icon={gain > 0 ? "trending-up" : "trending-down"}
              label={`${gain > 0 ? "+" : "−"}${format(Math.abs(gain))}`}
            />
          )}
        </View>
      </View>
      <TrendChart
        description={`Chart, from ${format(first.value)} (${first.label}) to ${format(shown.value)} ${suffix} (${shown.label})`}
        points={points}
        ceiling={ceiling}
        selected={selected}
        onSelect={setTouched}
      />
      <Text variant="detail" tone="label">
        {joinDetails(caption, countOf(lifts.length, "lift"))}
      </Text>
    </>
  );
}
