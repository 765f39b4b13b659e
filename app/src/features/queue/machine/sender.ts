import { verdictPollMs } from "@/services/socket/polling";

import type { Take } from "../types";
import type { Clock, Connectivity } from "./ports";
import type { Shelf } from "./shelf";
import { needsServer } from "./transitions";

type RunTurn = (liftId: string, signal: AbortSignal) => Promise<void>;
type Running = { controller: AbortController; uploads: boolean; wokenMeanwhile: boolean };

function mayUpload({ status }: Take): boolean {
  return status !== "analysing" && status !== "discarded";
}

/** Decides whose turn it is: one upload at a time, oldest first, and nothing while offline. */
export class Sender {
  private connectivity: Connectivity = { online: false, socketOpen: false };
  private readonly running = new Map<string, Running>();
  private readonly restsUntilMs = new Map<string, number>();
  private cancelTimer: (() => void) | undefined;
  private readonly state: Shelf["state"];
  private readonly clock: Clock;
  private readonly runTurn: RunTurn;

  constructor(state: Shelf["state"], clock: Clock, runTurn: RunTurn) {
    this.state = state;
    this.clock = clock;
    this.runTurn = runTurn;
    state.subscribe(() => this.startDueTurns());
  }

  setConnectivity(next: Connectivity): void {
    const last = this.connectivity;
    this.connectivity = next;
    if (!next.online) this.running.forEach(({ controller }) => controller.abort());
    // A socket that drops or returns may have missed a verdict, so that wakes the queue too.
    if (next.online !== last.online || next.socketOpen !== last.socketOpen) this.wake();
  }

  /** Ends the rest of one take, or of all. */
  wake(liftId?: string): void {
    const liftIds = liftId ? [liftId] : this.state.getState().takes.map(({ lift }) => lift.id);
    for (const id of liftIds) {
      this.restsUntilMs.delete(id);
      const turn = this.running.get(id);
      if (turn) turn.wokenMeanwhile = true;
    }
    this.startDueTurns();
  }

  interrupt(liftId: string): void {
    this.running.get(liftId)?.controller.abort();
    this.wake(liftId);
  }

  private startDueTurns(): void {
    this.cancelTimer?.();
    if (!this.connectivity.online) return;

    const nowMs = this.clock.nowMs();
    let nextMs = Infinity;
    for (const take of this.state.getState().takes.filter(needsServer)) {
      const dueMs = this.restsUntilMs.get(take.lift.id) ?? nowMs;
      if (dueMs > nowMs) nextMs = Math.min(nextMs, dueMs);
      else if (this.hasRoomFor(take)) void this.run(take);
    }
    if (nextMs < Infinity) {
      this.cancelTimer = this.clock.after(nextMs - nowMs, () => this.startDueTurns());
    }
  }

  private hasRoomFor(take: Take): boolean {
    if (this.running.has(take.lift.id)) return false;
    return !mayUpload(take) || ![...this.running.values()].some(({ uploads }) => uploads);
  }

  private async run(take: Take): Promise<void> {
    const { id } = take.lift;
    const controller = new AbortController();
    const turn = { controller, uploads: mayUpload(take), wokenMeanwhile: false };
    this.running.set(id, turn);
    // A record that could not be read this time gets another turn after the usual rest.
    await this.runTurn(id, controller.signal).catch(() => null);
    this.running.delete(id);
    if (!turn.wokenMeanwhile) this.rest(id);
    this.startDueTurns();
  }

  private rest(liftId: string): void {
    const take = this.state.getState().takes.find(({ lift }) => lift.id === liftId);
    const pollMs = verdictPollMs(this.connectivity.socketOpen);
    const retryAtMs = take?.status === "failed" ? take.retryAtMs : null;
    const nowMs = this.clock.nowMs();
    this.restsUntilMs.set(liftId, retryAtMs && retryAtMs > nowMs ? retryAtMs : nowMs + pollMs);
  }
}
