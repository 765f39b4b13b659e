import type { PoseTrack } from "@sidejudge/core";
import { createStore } from "zustand/vanilla";

import type { NewTake, RecordedTake, Take, TakeNotes } from "../types";
import { encodeLandmarks } from "./landmarksFile";
import type { QueuePorts } from "./ports";
import { decodeTake, draftOf, encodeTake, partPaths } from "./takeRecord";
import { encodePiece, joinPieces, piecePaths } from "./trackPieces";
import { advance, type TakeEvent } from "./transitions";

type ShelfPorts = Pick<QueuePorts, "storage" | "files" | "locks">;

export type QueueState = {
  loaded: boolean;
  /** Oldest first. */
  takes: Take[];
  /** By lift id, the fraction of its upload that the server has. */
  uploaded: Record<string, number>;
};

/**
 * One account's takes on this device. Storage is the truth and `state` its mirror: each change
 * reads the record again under the take's lock, since another tab may have changed it.
 */
export class Shelf {
  readonly state = createStore<QueueState>(() => ({ loaded: false, takes: [], uploaded: {} }));
  /** For each take that is being filmed, the paths left for pieces of its track. */
  private readonly filming = new Map<string, string[]>();
  private readonly ports: ShelfPorts;
  private readonly userId: string;

  constructor(ports: ShelfPorts, userId: string) {
    this.ports = ports;
    this.userId = userId;
  }

  async load(): Promise<void> {
    const liftIds = await this.ports.storage.liftIds();
    await Promise.allSettled(liftIds.map((id) => this.recover(id)));
    this.state.setState({ loaded: true });
  }

  /** Comes before the camera starts, so that no kill can leave a video without its record. */
  begin(take: NewTake): Promise<void> {
    this.filming.set(take.lift.id, piecePaths(take));
    return this.locked(take.lift.id, () => this.write(draftOf(take, this.userId)));
  }

  /** Saves the frames tracked since the last piece, so that a kill does not cost the badge. */
  async saveTrackPiece(liftId: string, piece: PoseTrack): Promise<void> {
    const path = this.filming.get(liftId)?.shift();
    if (!path) return;
    await this.withTake(liftId, () => this.ports.files.writeText(path, encodePiece(piece)));
  }

  /** Needs no space where `begin` succeeded and the camera recorded to the take's own path. */
  keep(recorded: RecordedTake): Promise<void> {
    const { lift, localVideoPath, videoUri, track } = recorded;
    const { files, storage } = this.ports;
    return this.locked(lift.id, async () => {
      this.filming.delete(lift.id);
      const draft = draftOf(recorded, this.userId);
      if ((await storage.read(lift.id)) === null) await this.write(draft);
      if ((await files.sizeOf(localVideoPath)) === 0) await files.adopt(videoUri, localVideoPath);
      // A lift is scored without its landmarks, so a disk that is now full must not cost it.
      await this.storeTrack(draft, track).catch(() => null);
      await this.read(lift.id);
    });
  }

  /** For a camera that failed. Whatever it had filmed is kept. */
  endFilming(liftId: string): Promise<void> {
    this.filming.delete(liftId);
    return this.recover(liftId);
  }

  /** Finishes whatever a kill or a full disk cut short. */
  async recover(liftId: string): Promise<void> {
    await this.withTake(liftId, (take) => this.mend(take));
  }

  /** Only for a draft: once an upload has begun, the size of each part is fixed. */
  async annotate(liftId: string, { thumbnailUri, provisional }: TakeNotes): Promise<void> {
    await this.withTake(liftId, async (take) => {
      if (take.status !== "draft") return;
      const { thumbnail } = partPaths(take.localVideoPath);
      // The server makes a thumbnail where there is none.
      if (thumbnailUri) await this.ports.files.adopt(thumbnailUri, thumbnail).catch(() => null);
      await this.commit(take, { type: "judgedOnDevice", verdict: provisional });
    });
  }

  /** The take as it is stored now. */
  refresh(liftId: string): Promise<Take | null> {
    return this.withTake(liftId, async (take) => take);
  }

  apply(liftId: string, event: TakeEvent): Promise<Take | null> {
    return this.withTake(liftId, (take) => this.commit(take, event));
  }

  /** The files go at once. The record stays for as long as the server has still to be told. */
  async discard(liftId: string): Promise<void> {
    await this.withTake(liftId, async (take) => {
      const note = (): Promise<Take> => this.commit(take, { type: "discarded" });
      // A full disk has room for the note only once the files are gone.
      await this.mend(await note().catch(() => this.removeFiles(take).then(note)));
    });
  }

  async remove(liftId: string): Promise<void> {
    await this.withTake(liftId, (take) => this.erase(take));
  }

  showUploaded(liftId: string, fraction: number): void {
    this.state.setState(({ uploaded }) => ({ uploaded: { ...uploaded, [liftId]: fraction } }));
  }

  private locked<T>(liftId: string, task: () => Promise<T>): Promise<T> {
    return this.ports.locks.request(`sidejudge.record.${liftId}`, task);
  }

  private withTake<T>(liftId: string, task: (take: Take) => Promise<T>): Promise<T | null> {
    return this.locked(liftId, async () => {
      const take = await this.read(liftId);
      return take && task(take);
    });
  }

  private async read(liftId: string): Promise<Take | null> {
    const record = await this.ports.storage.read(liftId);
    const stored = record === null ? null : decodeTake(record);
    const take = stored?.userId === this.userId ? stored : null;
    this.mirror(liftId, take && (await this.isFilmed(take)) ? take : null);
    return take;
  }

  /** A draft is not shown until its video is there, whichever tab is filming it. */
  private async isFilmed({ status, lift, localVideoPath }: Take): Promise<boolean> {
    if (status !== "draft") return true;
    return !this.filming.has(lift.id) && (await this.ports.files.sizeOf(localVideoPath)) > 0;
  }

  private async mend(take: Take): Promise<void> {
    if (take.status === "discarded") {
      return take.onServer ? this.removeFiles(take) : this.erase(take);
    }
    if (take.status !== "draft" || this.filming.has(take.lift.id)) return;
    if (!(await this.isFilmed(take))) return this.erase(take);

    const { files } = this.ports;
    if ((await files.sizeOf(partPaths(take.localVideoPath).landmarks)) > 0) return;
    await this.storeTrack(take, await joinPieces(take, files));
  }

  private async storeTrack(take: Take, track: PoseTrack | null): Promise<void> {
    if (!track) return;
    const { files } = this.ports;
    const { frames, width, height } = track;
    const { landmarks } = partPaths(take.localVideoPath);
    await this.commit(take, { type: "tracked", frameSize: { width, height } });
    if (frames.length > 0) await files.writeText(landmarks, encodeLandmarks(frames));
    await files.remove(piecePaths(take));
  }

  private async commit(take: Take, event: TakeEvent): Promise<Take> {
    const next = advance(take, event);
    if (next !== take) await this.write(next);
    this.mirror(next.lift.id, next);
    return next;
  }

  private write(take: Take): Promise<void> {
    return this.ports.storage.write(take.lift.id, encodeTake(take));
  }

  /** Files before the record, so that a kill in between leaves nothing unaccounted for. */
  private async erase(take: Take): Promise<void> {
    await this.removeFiles(take);
    await this.ports.storage.remove(take.lift.id);
    this.mirror(take.lift.id, null);
  }

  private removeFiles(take: Take): Promise<void> {
    return this.ports.files.remove(
      Object.values(partPaths(take.localVideoPath)).concat(piecePaths(take)),
    );
  }

  private mirror(liftId: string, take: Take | null): void {
    this.state.setState(({ takes }) => ({
      takes: takes
        .filter(({ lift }) => lift.id !== liftId)
        .concat(take ?? [])
        .sort((a, b) => Date.parse(a.lift.recordedAt) - Date.parse(b.lift.recordedAt)),
    }));
  }
}
