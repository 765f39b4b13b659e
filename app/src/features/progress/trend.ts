import { estimatedMaxKg, type ProgressPoint, shownLoad, type Unit } from "@sidejudge/core";
import type { DateTime } from "luxon";

import { formatDots, localMoment } from "@/lib/format";

export type MetricName = "max" | "dots" | "form";

type Metric = {
  /** Null leaves the lift out. */
  read: (lift: ProgressPoint) => number | null;
  summary: "Best" | "Average";
  format: (value: number) => string;
  suffix: string;
  /** The most that the value can be. */
  ceiling: number;
};

export function metricOf(name: MetricName, unit: Unit): Metric {
  const open = { summary: "Best", ceiling: Infinity } as const;
  switch (name) {
    case "max":
      return {
        ...open,
        read: (lift) => shownLoad(estimatedMaxKg(lift), unit),
        format: String,
        suffix: unit,
      };
    case "dots":
      return { ...open, read: (lift) => lift.dots, format: formatDots, suffix: "DOTS" };
    case "form":
      // A score of 0 says that no rep was seen, which tells nothing of form.
      return {
        read: (lift) => lift.formScore || null,
        summary: "Average",
        format: String,
        suffix: "/ 100",
        ceiling: 100,
      };
  }
}

/** From the finest. `label` and `tick` are date formats, for the readout and the axis. */
const PERIODS = {
  lift: { label: "d LLL, HH:mm", tick: "HH:mm" },
  day: { label: "ccc d LLL yyyy", tick: "d LLL" },
  week: { label: "'Week of' d LLL yyyy", tick: "d LLL" },
  month: { label: "LLLL yyyy", tick: "LLL yyyy" },
};
type Period = keyof typeof PERIODS;

/** More than this many points would touch on a small phone. */
const MOST_POINTS = 40;

export type TrendPoint = { timeMs: number; value: number; label: string; tick: string };
type Trend = { points: TrendPoint[]; caption: string };

type Bucket = { moment: DateTime; values: number[] };

function mergeBy(period: Exclude<Period, "lift">, buckets: Bucket[]): Bucket[] {
  const merged = new Map<number, Bucket>();
  for (const bucket of buckets) {
    const moment = bucket.moment.startOf(period);
    const { values } = merged.get(moment.toMillis()) ?? { values: [] as number[] };
    values.push(...bucket.values);
    merged.set(moment.toMillis(), { moment, values });
  }
  return [...merged.values()];
}

/** Warm-up sets would make the line saw up and down, so single lifts show only on the first day. */
function groupToFit(lifts: Bucket[]): [Period, Bucket[]] {
  const days = mergeBy("day", lifts);
  if (days.length === 1 && lifts.length > 1) return ["lift", lifts];
  if (days.length <= MOST_POINTS) return ["day", days];
  const weeks = mergeBy("week", days);
  return weeks.length <= MOST_POINTS ? ["week", weeks] : ["month", mergeBy("month", days)];
}

function summarise(values: number[], { summary }: Metric): number {
  if (summary === "Best") return Math.max(...values);
  return Math.round(values.reduce((sum, value) => sum + value) / values.length);
}

/** The metric over time, in the finest steps that a chart can show. */
export function trendOf(lifts: readonly ProgressPoint[], metric: Metric): Trend {
  const readings = lifts.flatMap((lift) => {
    const value = metric.read(lift);
    // By the clock on the gym's wall, so that a lift keeps its day wherever it is looked at.
    const moment = localMoment(lift.recordedAt).toUTC(0, { keepLocalTime: true });
    return value === null ? [] : [{ moment, values: [value] }];
  });
  const [period, buckets] = groupToFit(readings);
  const points = buckets.map(({ moment, values }) => ({
    timeMs: moment.toMillis(),
    value: summarise(values, metric),
    label: moment.toFormat(PERIODS[period].label),
    tick: moment.toFormat(PERIODS[period].tick),
  }));
  return {
    points: points.sort((a, b) => a.timeMs - b.timeMs),
    caption: period === "lift" ? "Each lift" : `${metric.summary} of each ${period}`,
  };
}
