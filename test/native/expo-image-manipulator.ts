import { disk, Paths } from "./expo-file-system";

export const SaveFormat = { JPEG: "jpeg" };

async function saveAsync(): Promise<{ uri: string }> {
  const uri = `${Paths.cache.uri}/ImageManipulator.jpg`;
  disk.set(uri, Buffer.from("jpeg"));
  return { uri };
}

export const ImageManipulator = {
  manipulate: () => ({ renderAsync: async () => ({ saveAsync }) }),
};
