import type { Voice } from "./voice.types";

const TONE_HZ = 1320;
const TONE_S = 0.25;

function say(text: string): void {
  // The other voices send their text to the browser's maker.
  const voice = window.speechSynthesis
    ?.getVoices()
    .find(({ localService, lang }) => localService && lang.startsWith("en"));
  if (!voice) return;
  speechSynthesis.cancel();
  speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
}

/** The tone is Web Audio, because an audio element would pause the lifter's music. */
export function openVoice(): Voice {
  const audio = new AudioContext();
  // Chrome fills its list of voices only after it was first asked for.
  window.speechSynthesis?.getVoices();
  return {
    say,
    tone() {
      const oscillator = new OscillatorNode(audio, { frequency: TONE_HZ });
      const volume = new GainNode(audio);
      volume.gain.setValueAtTime(0.8, audio.currentTime);
      volume.gain.linearRampToValueAtTime(0, audio.currentTime + TONE_S);
      oscillator.connect(volume).connect(audio.destination);
      oscillator.start();
      oscillator.stop(audio.currentTime + TONE_S);
    },
    close: () => void audio.close(),
  };
}
