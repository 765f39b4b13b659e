import type { Clock } from "@/features/queue/machine/ports";

/** A clock that stands still until it is moved. */
export class ManualClock implements Clock {
  private atMs = Date.now();
  private readonly timers = new Set<{ dueMs: number; run: () => void }>();

  nowMs(): number {
    return this.atMs;
  }

  after(delayMs: number, run: () => void): () => void {
    const timer = { dueMs: this.atMs + delayMs, run };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** How long until the next timer; undefined where none is set. */
  nextWaitMs(): number | undefined {
    return [...this.timers].map(({ dueMs }) => dueMs - this.atMs).sort((a, b) => a - b)[0];
  }

  advance(ms: number): void {
    this.atMs += ms;
    for (const timer of [...this.timers]) {
      if (timer.dueMs <= this.atMs && this.timers.delete(timer)) timer.run();
    }
  }
}
