import { EventEmitter } from "node:events";

import { useState } from "react";

import { disk } from "./expo-file-system";

export { View as VideoView } from "react-native";

class Player {
  readonly events = new EventEmitter();
  readonly uri: string;
  currentTime = 0;
  duration = 12;
  playing = false;

  constructor(uri: string) {
    this.uri = uri;
  }

  addListener(event: string, listener: (payload: unknown) => void): { remove(): void } {
    this.events.on(event, listener);
    return { remove: () => void this.events.off(event, listener) };
  }

  /** As on iOS. */
  set playbackRate(_rate: number) {
    this.play();
  }

  play(): void {
    this.events.emit("playingChange", { isPlaying: (this.playing = true) });
  }

  pause(): void {
    this.events.emit("playingChange", { isPlaying: (this.playing = false) });
  }
}

/** Every player made so far. */
export const players: Player[] = [];

export function useVideoPlayer(uri: string, setUp?: (player: Player) => void): Player {
  const [player] = useState(() => {
    const created = new Player(uri);
    setUp?.(created);
    players.push(created);
    return created;
  });
  return player;
}

export function createVideoPlayer() {
  const events = new EventEmitter();
  let source = "";
  return {
    addListener: events.on.bind(events),
    replaceAsync: async (uri: string) =>
      void setTimeout(() => events.emit("sourceLoad", (source = uri))),
    generateThumbnailsAsync: async (timesS: number[]) =>
      disk.has(source) ? timesS.map(() => ({})) : [],
    release() {},
  };
}
