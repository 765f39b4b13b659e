import { File } from "./expo-file-system";

export const photoLibrary = {
  access: "addOnly" as "full" | "addOnly" | "none",
  videos: [] as Uint8Array[],
};

type Permission = { granted: boolean; status: string; canAskAgain: boolean };

export async function getPermissionsAsync(writeOnly = false): Promise<Permission> {
  const { access } = photoLibrary;
  const granted = access === "full" || (access === "addOnly" && writeOnly);
  return { granted, status: granted ? "granted" : "denied", canAskAgain: false };
}

export function requestPermissionsAsync(writeOnly?: boolean): Promise<Permission> {
  return getPermissionsAsync(writeOnly);
}

export const Asset = {
  /** Filing a video in an album has to read the library. */
  async create(uri: string, album?: unknown): Promise<void> {
    if (!(await getPermissionsAsync(!album)).granted) throw new Error("No permission.");
    if (!/\.(mp4|mov)$/.test(uri)) throw new Error(`${uri} has an unknown media type.`);
    photoLibrary.videos.push(new File(uri).bytesSync());
  },
};
