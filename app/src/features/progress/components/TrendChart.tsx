import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CrashBoundary } from "@/components/common/CrashBoundary";
import { QueryView } from "@/components/common/QueryView";
import { Skeleton } from "@/components/ui/skeleton";
import { loadChartEngine } from "@/services/device/chartEngine";

import type { TrendCanvasProps } from "./TrendCanvas";

async function loadCanvas(): Promise<{ Canvas: (props: TrendCanvasProps) => ReactElement }> {
  try {
    await loadChartEngine();
    return { Canvas: (await import("./TrendCanvas")).TrendCanvas };
  } catch (cause) {
    throw new Error("The chart could not be loaded.", { cause });
  }
}

type TrendChartProps = TrendCanvasProps & {
  /** The chart in words, for screen readers. */
  description: string;
};

/** The chart engine is large, so it loads when the first chart is shown. */
export function TrendChart({ description, ...props }: TrendChartProps): ReactElement {
  const engine = useQuery({ queryKey: ["chartEngine"], queryFn: loadCanvas, staleTime: "static" });
  return (
    <QueryView query={engine} skeleton={<Skeleton className="h-[210px]" />}>
      {({ Canvas }) => (
        <CrashBoundary message="This device could not draw the chart.">
          <View accessible role="img" aria-label={description} className="h-[210px]">
            <Canvas {...props} />
          </View>
        </CrashBoundary>
      )}
    </QueryView>
  );
}
