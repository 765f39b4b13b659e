import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { speak, stop } from "expo-speech";

import type { Voice } from "./voice.types";
import depthTone from "../../../assets/depth-tone.wav";

/** Open it before the camera, which then adds the microphone to this audio mode. */
export function openVoice(): Voice {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  // Ending the audio session after each tone would cut the recording's sound.
  const player = createAudioPlayer(depthTone, { keepAudioSessionActive: true });
  return {
    say: (text) => void stop().then(() => speak(text, { language: "en" })),
    tone() {
      void player.seekTo(0);
      player.play();
    },
    close: () => player.remove(),
  };
}
