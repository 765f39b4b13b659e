// The doubles that every native test shares.
import "react-native-gesture-handler/jestSetup";

import { timeoutManager } from "@tanstack/query-core";
import { configure } from "@testing-library/react-native";

process.env.EXPO_PUBLIC_API_URL = "https://sidejudge.test";

configure({ asyncUtilTimeout: 30_000 });

// The cache's clean-up timers run for minutes, and must not keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delayMs) => setTimeout(run, delayMs).unref(),
  setInterval: (run, delayMs) => setInterval(run, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(Number(timer)),
  clearInterval: (timer) => clearInterval(Number(timer)),
});

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => jest.requireActual("./netinfo"));
jest.mock("expo-secure-store", () => jest.requireActual("./secure-store"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => jest.requireActual("./expo-crypto"));
jest.mock("expo-file-system", () => jest.requireActual("./expo-file-system"));
jest.mock("expo-media-library", () => jest.requireActual("./expo-media-library"));
jest.mock("expo-notifications", () => jest.requireActual("./expo-notifications"));
jest.mock("expo-sharing", () => jest.requireActual("./expo-sharing"));
jest.mock("expo-video", () => jest.requireActual("./expo-video"));
jest.mock("react-native-view-shot", () => jest.requireActual("./react-native-view-shot"));
jest.mock("react-native-vision-camera", () => jest.requireActual("./vision-camera"));
jest.mock("react-native-fast-tflite", () => jest.requireActual("./fast-tflite"));
jest.mock("@mediapipe/pose/pose_landmark_full.tflite", () => "file:///bundle/landmarker.tflite");
jest.mock("@mediapipe/pose/pose_solution_packed_assets.data", () => "file:///bundle/detector.data");
jest.mock("expo-audio", () => jest.requireActual("./voice"));
jest.mock("expo-speech", () => jest.requireActual("./voice"));
jest.mock("expo-image-manipulator", () => jest.requireActual("./expo-image-manipulator"));
