import { Platform } from "react-native";

import { File, Paths } from "./expo-file-system";

/** Nothing is drawn under Jest, so every view comes out as this: one red pixel. */
const RED_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4z8AAAAMBAQCc479ZAAAAAElFTkSuQmCC";

export async function captureRef(): Promise<string> {
  const file = new File(Paths.cache, "snapshot.png");
  file.write(Buffer.from(RED_PNG, "base64"));
  return Platform.OS === "ios" ? file.uri.replace("file://", "") : file.uri;
}
