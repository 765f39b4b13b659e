import type { Lift, PoseTrack } from "@sidejudge/core";

import type { NewTake, RecordedTake, Take, TakeNotes } from "../types";
import type { Connectivity, QueueListener, QueuePorts } from "./ports";
import { Sender } from "./sender";
import { Shelf } from "./shelf";
import { needsServer } from "./transitions";
import { takeTurn } from "./turn";

/** One account's lifts, from the moment recording stops until the server has scored them. */
export class TakeQueue {
  readonly state: Shelf["state"];
  private readonly ports: QueuePorts;
  private readonly shelf: Shelf;
  private readonly sender: Sender;
  private listener: QueueListener | null = null;

  constructor(ports: QueuePorts, userId: string) {
    this.ports = ports;
    this.shelf = new Shelf(ports, userId);
    this.state = this.shelf.state;
    this.sender = new Sender(this.state, ports.clock, (id, signal) => this.runTurn(id, signal));
  }

  /** Loads what the device holds. Returns a function that stops the queue and keeps its takes. */
  start(listener: QueueListener): () => void {
    this.listener = listener;
    const unwatch = this.ports.storage.watch((liftId) => void this.shelf.refresh(liftId));
    void this.shelf.load().then(() => {
      for (const { lift } of this.state.getState().takes) void this.settlePhotos(lift.id);
    });
    return () => {
      unwatch();
      this.listener = null;
      this.setConnectivity({ online: false, socketOpen: false });
    };
  }

  /** Nothing is sent until this says that the device is online. */
  setConnectivity(connectivity: Connectivity): void {
    this.sender.setConnectivity(connectivity);
  }

  /** Has one take, or all, try now what they would have tried later. */
  wake(liftId?: string): void {
    this.sender.wake(liftId);
  }

  /** Never rejects: a disk too full for the record must not stop the set from being filmed. */
  async begin(take: NewTake): Promise<void> {
    await this.shelf.begin(take).catch(() => null);
  }

  /** Never rejects: `keep` brings the whole track. */
  async saveTrackPiece(liftId: string, piece: PoseTrack): Promise<void> {
    await this.shelf.saveTrackPiece(liftId, piece).catch(() => null);
  }

  endFilming(liftId: string): Promise<void> {
    return this.shelf.endFilming(liftId);
  }

  keep(recorded: RecordedTake): Promise<void> {
    return this.shelf.keep(recorded);
  }

  annotate(liftId: string, notes: TakeNotes): Promise<void> {
    return this.shelf.annotate(liftId, notes);
  }

  /** Does not wait for Photos, whose permission prompt may stay open. */
  async submit(liftId: string, options: { saveToPhotos: boolean }): Promise<void> {
    // The last chance for landmarks that found no room when recording stopped.
    await this.shelf.recover(liftId).catch(() => null);
    await this.shelf.apply(liftId, { type: "submitted", ...options });
    void this.settlePhotos(liftId);
  }

  async retry(liftId: string): Promise<void> {
    await this.shelf.apply(liftId, { type: "retryAsked" });
    this.sender.wake(liftId);
  }

  async discard(liftId: string): Promise<void> {
    await this.shelf.discard(liftId);
    this.sender.interrupt(liftId);
  }

  /** For a deleted account, whose lifts the server removes by itself. */
  async forgetAll(): Promise<void> {
    await Promise.all(this.state.getState().takes.map(({ lift }) => this.shelf.remove(lift.id)));
  }

  /** The lock keeps two tabs from sending one take at once. */
  private runTurn(liftId: string, signal: AbortSignal): Promise<void> {
    return this.ports.locks.request(`sidejudge.turn.${liftId}`, async () => {
      const take = await this.shelf.refresh(liftId);
      if (!take || !needsServer(take) || signal.aborted) return;
      await takeTurn(take, {
        shelf: this.shelf,
        ports: this.ports,
        signal,
        onScored: (lift) => this.release(lift, take),
        onDiscarded: () => this.listener?.onDiscarded(),
      });
    });
  }

  private async release(lift: Lift, take: Take): Promise<void> {
    await this.listener?.onScored(lift, take);
    await this.settlePhotos(lift.id);
    await this.shelf.remove(lift.id);
  }

  /** Noted after the save, so that a kill in between gives a second copy rather than none. */
  private settlePhotos(liftId: string): Promise<void> {
    return this.ports.locks.request(`sidejudge.photos.${liftId}`, async () => {
      const take = await this.shelf.refresh(liftId);
      if (!take?.photosPending) return;
      await this.ports.saveToPhotos(take).catch(() => this.listener?.onPhotosRefused());
      // A disk too full for the note must not hold on to a take that has been scored.
      await this.shelf.apply(liftId, { type: "photosSettled" }).catch(() => null);
    });
  }
}
