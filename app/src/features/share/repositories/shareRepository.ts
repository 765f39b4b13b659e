import { API, type Lift } from "@sidejudge/core";

import { liftFileStem } from "@/features/lifts/wording";
import { callApi, sendForm, serverUrl } from "@/services/api";
import type { FormFile } from "@/services/api/client";
import { fetchVideo } from "@/services/device/sharing";
import type { OpenFile } from "@/services/device/takeFiles.types";

const POLL_MS = 700;

type RenderOptions = { signal: AbortSignal; onProgress: (fraction: number) => void };

/** Has the server lay the card over the lift's video, and brings the result to this device. */
export async function renderShareVideo(
  lift: Lift,
  card: FormFile,
  { signal, onProgress }: RenderOptions,
): Promise<OpenFile> {
  const params = { id: lift.id };
  let render = await sendForm(API.startShareRender, { params, file: card }, { signal });
  onProgress(render.progress);
  while (render.status === "rendering") {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    render = await callApi(API.getShareRender, { params }, { signal });
    onProgress(render.progress);
  }
  if (!render.videoUrl) throw new Error("The server could not make the video.");
  return fetchVideo(serverUrl(render.videoUrl), liftFileStem(lift), signal).catch(
    (cause: unknown) => {
      throw new Error("The video could not be brought to this device.", { cause });
    },
  );
}
