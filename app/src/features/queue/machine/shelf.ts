import { createStore } from "zustand/vanilla";

import type { RecordedTake, Take, TakeNotes } from "../types";
import { encodeLandmarks } from "./landmarksFile";
import type { QueuePorts } from "./ports";
import { decodeTake, draftOf, encodeTake, partPaths } from "./takeRecord";
import { advance, type TakeEvent } from "./transitions";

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
  private readonly ports: QueuePorts;
  private readonly userId: string;

  constructor(ports: QueuePorts, userId: string) {
    this.ports = ports;
    this.userId = userId;
  }

  /** Reads every record, and finishes whatever a kill cut short. */
  async load(): Promise<void> {
    const liftIds = await this.ports.storage.liftIds();
    await Promise.allSettled(liftIds.map((id) => this.withTake(id, (take) => this.mend(take))));
    this.state.setState({ loaded: true });
  }

  /** The record goes first and names the camera's file, so no kill can orphan the video. */
  keep(recorded: RecordedTake): Promise<void> {
    const { files } = this.ports;
    return this.locked(recorded.lift.id, async () => {
      const draft = draftOf(recorded, this.userId);
      const paths = partPaths(draft.localVideoPath);
      await this.write(draft);
      await this.moveVideo(recorded.videoUri, paths.video);
      if (recorded.frames.length > 0) {
        // A lift is scored without its landmarks, so a disk that is now full must not cost it.
        await files.writeText(paths.landmarks, encodeLandmarks(recorded.frames)).catch(() => null);
      }
      await this.commit(draft, { type: "videoMoved" });
    });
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
    await this.withTake(liftId, async (take) =>
      this.mend(await this.commit(take, { type: "discarded" })),
    );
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
      const record = await this.ports.storage.read(liftId);
      const stored = record === null ? null : decodeTake(record);
      const take = stored?.userId === this.userId ? stored : null;
      this.mirror(liftId, take);
      return take && task(take);
    });
  }

  private async mend(take: Take): Promise<void> {
    if (take.status === "discarded") {
      await (take.onServer ? this.removeFiles(take) : this.erase(take));
    } else if (take.cameraUri !== null) {
      await this.moveVideo(take.cameraUri, take.localVideoPath);
      await this.commit(take, { type: "videoMoved" });
    }
  }

  private async moveVideo(cameraUri: string, path: string): Promise<void> {
    const { files } = this.ports;
    if ((await files.sizeOf(path)) === 0) await files.adopt(cameraUri, path);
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
    return this.ports.files.remove(Object.values(partPaths(take.localVideoPath)));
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
