import { cpSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { runExpo } from "../expo";
import { type Finding, present } from "../finding";
import { CACHE_DIR, inProject } from "../paths";

const COPY_DIR = path.join(CACHE_DIR, "phone", "app");

const IOS_PERMISSIONS = ["Camera", "Microphone", "PhotoLibraryAdd", "PhotoLibrary"];
const ANDROID_PERMISSIONS = ["CAMERA", "RECORD_AUDIO", "INTERNET"];

function readGenerated(file: string): string {
  return readFileSync(path.join(COPY_DIR, file), "utf8");
}

function inspectIos(): Finding[] {
  const plist = readGenerated("ios/Sidejudge/Info.plist");
  const entitlements = readGenerated("ios/Sidejudge/Sidejudge.entitlements");
  return [
    // A library's stock text does not start with the app's name.
    ...IOS_PERMISSIONS.map((name) =>
      present(
        `ios: ${name} permission`,
        plist.match(`NS${name}UsageDescription</key>\\s*<string>(Sidejudge .+?)<`)?.[1],
      ),
    ),
    present(
      "ios: link scheme",
      plist.match(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>(sidejudge)</)?.[1],
    ),
    {
      claim: "ios: no push entitlement, which a free Apple ID cannot sign",
      faults: entitlements.match(/aps-environment/g) ?? [],
    },
  ];
}

function inspectAndroid(): Finding[] {
  const manifest = readGenerated("android/app/src/main/AndroidManifest.xml");
  const properties = readGenerated("android/gradle.properties");
  return [
    ...ANDROID_PERMISSIONS.map((name) =>
      present(
        "android: permission",
        manifest.match(`android:name="(android.permission.${name})"/>`)?.[1],
      ),
    ),
    present("android: link scheme", manifest.match(/android:scheme="(sidejudge)"/)?.[1]),
    present("android: minimum SDK", properties.match(/android.minSdkVersion=(26)/)?.[1]),
  ];
}

/** Generates the native projects in a copy of the app, so that a developer's own stay as they are. */
export async function checkProjects(): Promise<Finding[]> {
  rmSync(COPY_DIR, { recursive: true, force: true });
  for (const entry of ["app.config.ts", "package.json", "assets", "src/lib/tokens.json"]) {
    cpSync(inProject("app", entry), path.join(COPY_DIR, entry), { recursive: true });
  }
  await runExpo(["prebuild", COPY_DIR, "--no-install"]);
  return [...inspectIos(), ...inspectAndroid()];
}
