/** Speech and a tone that mix with whatever else the device is playing. */
export type Voice = {
  /** Cuts short what was being said, since only the latest is of use under a bar. */
  say(text: string): void;
  tone(): void;
  close(): void;
};
