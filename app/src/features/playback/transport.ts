import type { VideoPlayer, VideoPlayerStatus } from "expo-video";
import { createStore, type StoreApi } from "zustand/vanilla";

/** Browsers do not tell a video's frame rate, and this is what the app records at. */
const USUAL_FPS = 30;
/** A frame's time is rounded, and a seek to just before it would show the frame before. */
const INTO_FRAME_MS = 2;

/** Moves a player, and keeps its position where the overlay can follow it frame by frame. */
export class Transport {
  /** In milliseconds. */
  readonly playhead: StoreApi<number>;
  /** Null until the video has loaded, and for a browser's recording that states none. */
  readonly durationMs = createStore<number | null>(() => null);
  private readonly player: VideoPlayer;
  private loaded = false;

  constructor(player: VideoPlayer, startMs: number) {
    this.player = player;
    this.playhead = createStore(() => startMs);
  }

  seek(tMs: number): void {
    this.player.currentTime = (tMs + INTO_FRAME_MS) / 1000;
    this.playhead.setState(tMs);
  }

  stopAt(tMs: number): void {
    this.player.pause();
    this.seek(tMs);
  }

  step(frames: number): void {
    const frameMs = 1000 / (this.player.videoTrack?.frameRate || USUAL_FPS);
    const lastMs = (this.player.duration || Infinity) * 1000 - frameMs;
    this.stopAt(Math.max(Math.min(this.playhead.getState() + frames * frameMs, lastMs), 0));
  }

  setRate(rate: number): void {
    const { playing } = this.player;
    this.player.playbackRate = rate;
    // On iOS, setting the rate also starts a paused player.
    if (!playing) this.player.pause();
  }

  setMuted(muted: boolean): void {
    this.player.muted = muted;
  }

  /** Returns a function that ends the watch. */
  watchLoading(onError: (atMs: number) => void): () => void {
    const onStatus = ({ status }: { status: VideoPlayerStatus }): void => {
      if (status === "error") onError(this.playhead.getState());
      if (status !== "readyToPlay" || this.loaded) return;
      this.loaded = true;
      const { duration } = this.player;
      if (duration > 0 && duration < Infinity) this.durationMs.setState(duration * 1000);
      // A seek that was asked for while the video loaded may have been dropped.
      this.seek(this.playhead.getState());
    };
    // A file on the device can be ready before anything listens.
    onStatus(this.player);
    const subscription = this.player.addListener("statusChange", onStatus);
    return () => subscription.remove();
  }

  /** Reads the player's time on every screen frame. Returns a function that ends that. */
  follow(): () => void {
    const read = (): void => {
      if (this.player.playing) this.playhead.setState(this.player.currentTime * 1000);
      request = requestAnimationFrame(read);
    };
    let request = requestAnimationFrame(read);
    return () => cancelAnimationFrame(request);
  }
}
