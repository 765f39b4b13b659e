// Behaves as the library's Swift and Kotlin do, down to where the two platforms differ.
import type { PixelImage } from "@sidejudge/pose";
import { type ReactElement, useEffect, useEffectEvent, useMemo } from "react";
import { Platform, View } from "react-native";
import type { CameraViewProps, PermissionStatus } from "react-native-vision-camera";

import type { CameraFrame } from "@/services/device/camera/frameReader";

import { disk, File } from "./expo-file-system";
import { copyToRuntime } from "./worklet-runtime";

const IOS = Platform.OS === "ios";
const ROW_PADDING_BYTES = 48;
/** A camera's clock has run since the phone was switched on. */
const UPTIME_MS = 86_400_000;

type FrameProcessor = (frame: CameraFrame) => void;
type Take = { uri: string; withSound: boolean; maxDuration: number; end(error?: Error): void };
type RecorderSettings = { maxDuration: number; filePath: string };

function freshCamera() {
  return {
    permissions: { camera: "authorized", microphone: "authorized" } as Record<
      "camera" | "microphone",
      PermissionStatus
    >,
    /** What a recording's file holds. */
    video: Buffer.from("video") as Uint8Array,
    view: null as CameraViewProps | null,
    processor: undefined as FrameProcessor | undefined,
    take: null as Take | null,
    undisposedFrames: 0,
  };
}

export const phoneCamera = freshCamera();

export function resetCamera(): void {
  Object.assign(phoneCamera, freshCamera());
}

export const VisionCamera = {
  get cameraPermissionStatus() {
    return phoneCamera.permissions.camera;
  },
  get microphonePermissionStatus() {
    return phoneCamera.permissions.microphone;
  },
  requestCameraPermission: jest.fn(async () => false),
  requestMicrophonePermission: jest.fn(async () => false),
};

export const CommonResolutions = { HD_16_9: { width: 720, height: 1280 } };

function createRecorder(withSound: boolean, { maxDuration, filePath }: RecorderSettings) {
  const { uri, parentDirectory } = new File(`file://${encodeURI(filePath)}`);
  parentDirectory.create();
  return {
    async startRecording(onFinished: () => void, onError: (error: Error) => void) {
      function end(error?: Error): void {
        phoneCamera.take = null;
        disk.set(uri, phoneCamera.video);
        if (error) onError(error);
        else onFinished();
      }
      phoneCamera.take = { uri, withSound, maxDuration, end };
    },
    async stopRecording() {
      if (!phoneCamera.take && !IOS) throw new Error("Not currently recording!");
      phoneCamera.take?.end();
    },
  };
}

export function useVideoOutput({ enableAudio }: { enableAudio: boolean }) {
  return useMemo(
    () => ({
      async setOutputSettings() {},
      async createRecorder(settings: RecorderSettings) {
        if (enableAudio && phoneCamera.permissions.microphone !== "authorized") {
          throw new Error("No microphone permission.");
        }
        return createRecorder(enableAudio, settings);
      },
    }),
    [enableAudio],
  );
}

export function useFrameOutput({ onFrame }: { onFrame?: FrameProcessor }): void {
  useEffect(() => {
    phoneCamera.processor = copyToRuntime(onFrame);
  }, [onFrame]);
}

export function Camera(props: CameraViewProps): ReactElement {
  const started = useEffectEvent(() => props.onStarted?.());
  useEffect(() => started(), []);
  useEffect(() => {
    phoneCamera.view = props;
  });
  return <View />;
}

/** Hands an RGBA picture to the frame processor in the platform's pixel order and time unit. */
export function deliverFrame({ data, width, height }: PixelImage, tMs: number): void {
  const bytesPerRow = width * 4 + ROW_PADDING_BYTES;
  const pixels = new Uint8Array(bytesPerRow * height);
  for (let row = 0; row < height; row++) {
    pixels.set(data.subarray(row * width * 4, (row + 1) * width * 4), row * bytesPerRow);
  }
  for (let at = 0; IOS && at < pixels.length; at += 4) {
    const red = pixels[at]!;
    pixels[at] = pixels[at + 2]!;
    pixels[at + 2] = red;
  }
  phoneCamera.undisposedFrames++;
  phoneCamera.processor?.({
    width,
    height,
    bytesPerRow,
    pixelFormat: IOS ? "rgb-bgra-8-bit" : "rgb-rgba-8-bit",
    timestamp: (UPTIME_MS + tMs) * (IOS ? 1e-3 : 1e6),
    getPixelBuffer: () => pixels.buffer,
    dispose: () => phoneCamera.undisposedFrames--,
  });
}
