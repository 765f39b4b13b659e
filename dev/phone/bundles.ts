import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { runExpo } from "../expo";
import type { Finding } from "../finding";
import { CACHE_DIR, inProject } from "../paths";

const PLATFORMS = ["ios", "android"] as const;
const EXPORT_DIR = path.join(CACHE_DIR, "phone", "export");

const BUNDLED_FILES = [
  "@mediapipe/pose/pose_solution_packed_assets.data",
  "@mediapipe/pose/pose_landmark_full.tflite",
  "@expo-google-fonts/archivo/400Regular/Archivo_400Regular.ttf",
  "@expo-google-fonts/archivo/800ExtraBold/Archivo_800ExtraBold.ttf",
  "@expo-google-fonts/ibm-plex-mono/600SemiBold/IBMPlexMono_600SemiBold.ttf",
];

type Exported = { bundle: string; assets: { path: string }[] };

function readExported(file: string): string {
  return readFileSync(path.join(EXPORT_DIR, file), "utf8");
}

/** Expo names an exported asset after its MD5. */
function isExported(file: string, { assets }: Exported): boolean {
  const hash = createHash("md5")
    .update(readFileSync(inProject("node_modules", file)))
    .digest("hex");
  return assets.some((asset) => asset.path.endsWith(hash));
}

function inspectBundle(platform: string, exported: Exported, worklets: string[]): Finding[] {
  const code = readExported(exported.bundle);
  const { sources }: { sources: string[] } = JSON.parse(readExported(`${exported.bundle}.map`));
  return [
    {
      claim: `${platform}: the pose models and the fonts are bundled`,
      faults: BUNDLED_FILES.filter((file) => !isExported(file, exported)),
    },
    {
      claim: `${platform}: none of the bundle's ${sources.length} modules is from dev/, test/ or bench/`,
      faults: sources.filter((source) => /^[./]*(dev|test|bench)\//.test(source)),
    },
    {
      claim: `${platform}: the frame processor's functions are compiled as worklets`,
      faults: worklets.filter((name) => !new RegExp(`code:["'\`]function ${name}_`).test(code)),
    },
  ];
}

/** Exports the release bundles for both platforms, and looks at what went into them. */
export async function checkBundles(worklets: string[]): Promise<Finding[]> {
  const platforms = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  await runExpo([
    "export",
    ...platforms,
    "--no-bytecode",
    "--source-maps",
    "--output-dir",
    EXPORT_DIR,
  ]);
  const { fileMetadata } = JSON.parse(readExported("metadata.json"));
  return PLATFORMS.flatMap((platform) => inspectBundle(platform, fileMetadata[platform], worklets));
}
