import { randomBytes } from "node:crypto";

import { LIMITS, type Lift, type NewLift, type PoseTrack, type Session } from "@sidejudge/core";

import type { QueuePorts } from "@/features/queue/machine/ports";
import { TakeQueue } from "@/features/queue/machine/takeQueue";
import { liftServer } from "@/features/queue/repositories/liftServer";
import type { RecordedTake, Take } from "@/features/queue/types";
import { createApiClient } from "@/services/api/client";
import { chainedLocks } from "@/services/device/chainedLocks";

import { Disk } from "./disk";
import { ManualClock } from "./manual-clock";
import { lifterTrack } from "../lifter/track";
import { newLift, tinyVideo } from "../server/takes";

const CLIP = await tinyVideo();
const TRACK = lifterTrack({ discipline: "squat", reps: 1, fps: 2 });
/** The last second's, which are only in memory when the camera stops. */
export const UNSAVED_FRAMES = 2;

/** One call that the queue makes to the disk, Photos or the server, named as "server.upload". */
export type Step = { name: string; args: unknown[] };
export type Interceptor = (step: Step, run: () => Promise<unknown>) => Promise<unknown>;

export type Recording = RecordedTake & { video: Buffer; track: PoseTrack };

/** A playable video of this many chunks that is like no other: MP4 readers skip a `free` box. */
function uniqueVideo(chunks: number): Buffer {
  const padding = randomBytes(chunks * LIMITS.chunkBytes - CLIP.length);
  padding.writeUInt32BE(padding.length);
  padding.write("free", 4);
  return Buffer.concat([CLIP, padding]);
}

/** The app's real queue and API client, on a disk, clock and network that a test controls. */
export class Phone {
  readonly disk = new Disk();
  readonly clock = new ManualClock();
  readonly steps: Step[] = [];
  readonly scored: Lift[] = [];
  photosAllowed = true;
  photosRefusals = 0;
  online = true;
  intercept: Interceptor = (_step, run) => run();
  queue!: TakeQueue;
  session: Session | null;
  private readonly baseUrl: string;
  private process = { alive: false, locks: chainedLocks(), stops: [] as (() => void)[] };

  constructor(baseUrl: string, session: Session) {
    this.baseUrl = baseUrl;
    this.session = session;
    this.launch();
  }

  get alive(): boolean {
    return this.process.alive;
  }

  get takes(): Take[] {
    return this.queue.state.getState().takes;
  }

  /** Starts the app for whoever is signed in, after killing it if it runs. */
  launch(): void {
    this.kill();
    this.process = { alive: true, locks: chainedLocks(), stops: [] };
    this.queue = this.openTab();
  }

  /** No step that is under way ever returns, and no other begins. */
  kill(): void {
    this.process.alive = false;
    for (const stop of this.process.stops) stop();
  }

  /** Another copy of the queue on the same disk and locks. */
  openTab(): TakeQueue {
    const queue = new TakeQueue(this.ports(), this.session!.user.id);
    const stop = queue.start({
      onScored: (lift) => void this.scored.push(lift),
      onDiscarded() {},
      onPhotosRefused: () => void this.photosRefusals++,
    });
    this.process.stops.push(stop);
    queue.setConnectivity({ online: this.online, socketOpen: false });
    return queue;
  }

  setOnline(online: boolean): void {
    this.online = online;
    if (this.alive) this.queue.setConnectivity({ online, socketOpen: false });
  }

  /** A set for `record` or `submit`. */
  film(
    changes: Partial<NewLift> = {},
    { chunks = 1, video = uniqueVideo(chunks) } = {},
  ): Recording {
    const lift = newLift(changes);
    const localVideoPath = `takes/${lift.id}.mp4`;
    return { lift, localVideoPath, videoUri: localVideoPath, track: TRACK, video };
  }

  /** Up to the moment that the camera stops, with the landmarks saved in two pieces. */
  async roll(recording: Recording): Promise<void> {
    const { lift, videoUri, video, track } = recording;
    await this.queue.begin(recording);
    for (const frames of [track.frames.slice(0, 2), track.frames.slice(2, -UNSAVED_FRAMES)]) {
      await this.queue.saveTrackPiece(lift.id, { ...track, frames });
    }
    this.disk.contents.set(videoUri, video);
  }

  async record(recording: Recording): Promise<void> {
    await this.roll(recording);
    await this.queue.keep(recording);
  }

  async submit(recording: Recording = this.film()): Promise<string> {
    await this.record(recording);
    await this.queue.submit(recording.lift.id, { saveToPhotos: true });
    return recording.lift.id;
  }

  private ports(): QueuePorts {
    const { disk, clock, process, baseUrl } = this;
    const { locks } = process;
    const client = createApiClient({
      baseUrl,
      session: {
        read: () => this.session,
        write: (session) => void (this.session = session),
        exclusively: (task) => locks.request("session", task),
      },
    });
    const save = async ({ localVideoPath }: Take): Promise<void> => {
      if (!this.photosAllowed) throw new Error("Denied.");
      disk.photos.push(disk.bytesAt(localVideoPath));
    };
    const watched = <Port extends object>(name: string, port: Port): Port =>
      this.watched(name, port, process);
    return {
      clock,
      locks,
      storage: { ...watched("storage", disk.storage), watch: disk.storage.watch },
      files: watched("files", disk.files),
      connect: (signal) => watched("server", liftServer(client, signal)),
      saveToPhotos: watched("photos", { save }).save,
    };
  }

  private watched<Port extends object>(
    portName: string,
    port: Port,
    process: { alive: boolean },
  ): Port {
    const hangIfKilled = (): unknown => process.alive || new Promise(() => {});
    const methods = Object.entries(port).map(([name, method]) => [
      name,
      async (...args: unknown[]) => {
        await hangIfKilled();
        const step = { name: `${portName}.${name}`, args };
        this.steps.push(step);
        return this.intercept(step, () => method(...args)).finally(hangIfKilled);
      },
    ]);
    return Object.fromEntries(methods);
  }
}
