"worklet";

export type Level = { height: number };

/** The way a height is going, with its extremes since it last turned. */
export type Swing<T extends Level> = { direction: "up" | "down" | "unknown"; low: T; high: T };

export function startSwing<T extends Level>(first: T): Swing<T> {
  return { direction: "unknown", low: first, high: first };
}

/** Takes the next level in. Gives the extreme left behind once the way back is `minTravel` long. */
export function followSwing<T extends Level>(
  swing: Swing<T>,
  level: T,
  minTravel: number,
): T | null {
  if (level.height < swing.low.height) swing.low = level;
  if (level.height > swing.high.height) swing.high = level;
  if (swing.direction !== "up" && level.height - swing.low.height >= minTravel) {
    swing.direction = "up";
    swing.high = level;
    return swing.low;
  }
  if (swing.direction !== "down" && swing.high.height - level.height >= minTravel) {
    swing.direction = "down";
    swing.low = level;
    return swing.high;
  }
  return null;
}
