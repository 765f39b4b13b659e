import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { colors } from "./src/lib/tokens.json";

const APP_ID = "app.sidejudge";

const CAMERA_REASON = "Sidejudge films your set and tracks your joints to call depth and lockout.";
const MICROPHONE_REASON = "Sidejudge records the sound of your set with the video.";
const SAVE_REASON = "Sidejudge saves the videos of your lifts to your photo library.";
const PICK_REASON = "Sidejudge uses the photo that you choose as your profile picture.";

const config: ExpoConfig = {
  name: "Sidejudge",
  slug: "sidejudge",
  description: "Film a set, have it judged, and stand on the DOTS leaderboard.",
  version,
  scheme: "sidejudge",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: colors.page,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: CAMERA_REASON,
      NSMicrophoneUsageDescription: MICROPHONE_REASON,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: colors.page,
    },
    permissions: ["android.permission.CAMERA", "android.permission.RECORD_AUDIO"],
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: colors.page },
  experiments: { baseUrl: "/app" },
  plugins: [
    ["expo-build-properties", { android: { minSdkVersion: 26 } }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 180, backgroundColor: colors.page },
    ],
    [
      "expo-media-library",
      { photosPermission: PICK_REASON, savePhotosPermission: SAVE_REASON, granularPermissions: [] },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: PICK_REASON,
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    ["expo-audio", { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-asset",
    "expo-font",
    "expo-localization",
    "expo-video",
  ],
};

export default config;
