import { type ReactElement, useEffect, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";

import { recordStream } from "./browserRecorder";
import { closeStream, facesUser, openStream } from "./browserStream";
import { trackVideo } from "./browserTracking";
import type { CameraFeedProps } from "./types";

export function CameraFeed({
  facing,
  discipline,
  sound,
  onCamera,
  onPicture,
  onTracking,
  onFrame,
  onFailure,
}: CameraFeedProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState<MediaStream | null>(null);
  const withSound = sound !== "off";
  const mirrored = stream !== null && facesUser(stream);

  useEffect(() => {
    const video = videoRef.current!;
    let wanted = true;
    const opening = openStream(facing, withSound);
    opening.then(
      (opened) => {
        if (!wanted) return;
        opened.getVideoTracks()[0]!.onended = () => onFailure("The camera was disconnected.");
        video.srcObject = opened;
        setStream(opened);
      },
      (error: Error) => wanted && onFailure(error.message),
    );
    return () => {
      wanted = false;
      video.srcObject = null;
      onCamera(null);
      opening.then(closeStream, () => {});
    };
  }, [facing, withSound, onCamera, onFailure]);

  const deliver = useLatestCallback(onFrame);
  useEffect(() => {
    const tracking = new AbortController();
    const options = { discipline, onTracking, onFrame: deliver };
    void trackVideo(videoRef.current!, options, tracking.signal);
    return () => tracking.abort();
  }, [discipline, onTracking, deliver]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ width: "100%", height: "100%", transform: mirrored ? "scaleX(-1)" : undefined }}
      onPlaying={() => stream && onCamera({ record: () => recordStream(stream) })}
      onResize={({ currentTarget: { videoWidth: width, videoHeight: height } }) => {
        if (width > 0) onPicture({ size: { width, height }, mirrored, turnDeg: 0 });
      }}
    />
  );
}
