import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { speak, stop } from "expo-speech";

import type { Voice } from "./voice.types";
import depthTone from "../../../assets/depth-tone.wav";

/** iOS refuses to play during a call, and the take matters more than the cue. */
function staySilent(): void {}

/** Open it before the camera, which then adds the microphone to this audio mode. */
export function openVoice(): Voice {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" }).catch(
    staySilent,
  );
  // Ending the audio session after each tone would cut the recording's sound.
  const player = createAudioPlayer(depthTone, { keepAudioSessionActive: true });
  return {
    say: (text) =>
      void stop()
        .then(() => speak(text, { language: "en" }))
        .catch(staySilent),
    tone: () =>
      void player
        .seekTo(0)
        .then(() => player.play())
        .catch(staySilent),
    close: () => player.remove(),
  };
}
