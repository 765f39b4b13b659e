import { useEffect, useState } from "react";

/** Whole seconds since a take began, or 0 before one has. */
export function useTakeSeconds(startedAtMs: number | null): number {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    if (startedAtMs === null) return undefined;
    const ticker = setInterval(() => {
      setSeconds(Math.round((performance.now() - startedAtMs) / 1000));
    }, 1000);
    return () => clearInterval(ticker);
  }, [startedAtMs]);
  return seconds;
}
