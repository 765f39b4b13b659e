// Stands in for both expo-speech and expo-audio.

/** Every word and tone, in order. */
export const heard: string[] = [];

export const setAudioModeAsync = jest.fn(async () => {});

export const playTone = jest.fn(() => heard.push("tone"));

export async function stop(): Promise<void> {}

export function speak(text: string): void {
  heard.push(text);
}

export function createAudioPlayer() {
  return { seekTo: async () => {}, play: playTone, remove() {} };
}
