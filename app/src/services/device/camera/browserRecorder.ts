import { LIMITS } from "@sidejudge/core";

import { openBlob } from "@/services/device/browserFiles";

import { VIDEO_BITS_PER_S } from "./recordingSettings";
import type { Footage, Recording } from "./types";

/** H.264 in MP4 plays everywhere and states its duration. Firefox records only WebM. */
const FORMATS = ["video/mp4;codecs=avc1", "video/webm"];

export async function recordStream(stream: MediaStream): Promise<Recording> {
  const recorder = new MediaRecorder(stream, {
    mimeType: FORMATS.find((format) => MediaRecorder.isTypeSupported(format)),
    videoBitsPerSecond: VIDEO_BITS_PER_S,
  });
  recorder.start();

  let interrupted = true;
  function stop(): void {
    interrupted = false;
    recorder.stop();
  }
  const limit = setTimeout(stop, LIMITS.takeS * 1000);
  // With the camera unplugged, the microphone alone would keep the recorder going.
  const cutShort = (): void => recorder.stop();
  const [picture] = stream.getVideoTracks();
  picture?.addEventListener("ended", cutShort);

  const footage = new Promise<Footage>((resolve, reject) => {
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(limit);
      picture?.removeEventListener("ended", cutShort);
      if (data.size === 0) return reject(new Error("The recorder gave no data."));
      const { uri, close } = openBlob(data);
      resolve({ uri, interrupted, release: close });
    };
  });
  return { stop, footage };
}
