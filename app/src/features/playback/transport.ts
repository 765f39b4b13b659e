import type { VideoPlayer } from "expo-video";
import { createStore, type StoreApi } from "zustand/vanilla";

/** Browsers do not tell a video's frame rate, and this is what the app records at. */
const USUAL_FPS = 30;
/** A frame's time is rounded, and a seek to just before it would show the frame before. */
const INTO_FRAME_MS = 2;

/** Moves a player, and keeps its position where the overlay can follow it frame by frame. */
export class Transport {
  /** In milliseconds. */
  readonly playhead: StoreApi<number>;
  private readonly player: VideoPlayer;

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
    this.player.playbackRate = rate;
  }

  setMuted(muted: boolean): void {
    this.player.muted = muted;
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
