import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { PortalHost } from "@rn-primitives/portal";
import { JOINT } from "@sidejudge/core";
import type { PixelImage } from "@sidejudge/pose";
import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";
import { AppState, type AppStateStatus, Linking, Platform } from "react-native";

import { toast } from "@/components/ui/toast";
import { Shelf } from "@/features/queue/machine/shelf";
import {
  openTakePart,
  readTakeTrack,
  takeQueueOf,
} from "@/features/queue/repositories/takeRepository";
import { takeStorage } from "@/features/queue/repositories/takeStorage";
import { RootStack } from "@/navigation/RootStack";
import type { CameraFrame } from "@/services/device/camera/frameReader";
import { createLocks } from "@/services/device/locks";
import { takeFiles } from "@/services/device/takeFiles";
import { AccountCacheProvider } from "@/services/query/AccountCacheProvider";
import { replaceSession } from "@/services/session/store";

import { recordPreferences } from "./repositories/recordPreferences";
import { filmLifter } from "../../../../test/lifter/drawing/scene";
import { lifterTimeline } from "../../../../test/lifter/performance";
import { lifterTrack } from "../../../../test/lifter/track";
import { sessionOf } from "../../../../test/native/account";
import { tap } from "../../../../test/native/controls";
import { device, disk, Paths } from "../../../../test/native/expo-file-system";
import { photoLibrary } from "../../../../test/native/expo-media-library";
import { shareSheets } from "../../../../test/native/expo-sharing";
import { loadTensorflowModel, stopModels } from "../../../../test/native/fast-tflite";
import { setConnected } from "../../../../test/native/netinfo";
import { deliverFrame, phoneCamera, resetCamera } from "../../../../test/native/vision-camera";
import { heard, playTone, setAudioModeAsync } from "../../../../test/native/voice";

const SQUAT = { discipline: "squat", reps: 1, fps: 6 } as const;
const { frameTimesS, reps } = lifterTimeline(SQUAT);
const BOTTOM_S = reps[0]!.ascentStartS;
const PICTURES = frameTimesS.map(filmLifter(SQUAT));

const session = sessionOf();
const queue = takeQueueOf(session.user.id);
const onRender = jest.fn();
let clockMs = 0;

function openRecord() {
  const onRecordTab = { routes: [{ name: "Tabs", state: { routes: [{ name: "Record" }] } }] };
  render(
    <NavigationContainer initialState={onRecordTab}>
      <Profiler id="screens" onRender={onRender}>
        <RootStack stage="athlete" accountId={session.user.id} />
      </Profiler>
      <PortalHost />
    </NavigationContainer>,
    { wrapper: AccountCacheProvider },
  );
}

async function openCamera() {
  openRecord();
  await userEvent.type(await screen.findByLabelText("Weight in kg"), "200");
  await tap("Open camera");
  await screen.findByRole("button", { name: "Start recording", disabled: false });
}

/** The app's clock moves by one frame, however slow the machine is. */
async function show(picture: PixelImage) {
  await act(async () => {
    const instantModel = jest.spyOn(Date, "now").mockReturnValue(0);
    deliverFrame(picture, clockMs);
    instantModel.mockRestore();
  });
  clockMs += 1000 / SQUAT.fps;
}

async function film(fromS = 0, toS = Infinity) {
  await waitFor(() => expect(phoneCamera.processor).toBeDefined());
  for (const [index, tS] of frameTimesS.entries()) {
    if (tS < fromS || tS >= toS) continue;
    await show(PICTURES[index]!);
  }
}

async function changeAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
}

async function keptTake() {
  await screen.findByRole("button", { name: "Submit" });
  const [take, ...others] = queue.state.getState().takes;
  expect(others).toEqual([]);
  expect(disk.get(`${Paths.document.uri}/${take!.localVideoPath}`)).toEqual(phoneCamera.video);
  return take!;
}

const kneeDeg = () =>
  parseInt(screen.getByLabelText("Knee angle").props.jestAnimatedProps.value.text);

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(performance, "now").mockImplementation(() => clockMs);
  setConnected(false);
  resetCamera();
  heard.length = 0;
  await queue.forgetAll();
  await AsyncStorage.clear();
  await replaceSession(session);
  recordPreferences.setState({ handsFree: false, facing: "back", lastSet: null });
});
afterAll(stopModels);

test("acceptance check 2: with the camera denied, Record explains why and opens the settings", async () => {
  phoneCamera.permissions.camera = "denied";
  openRecord();
  expect(await screen.findByText("Sidejudge needs the camera")).toBeOnTheScreen();
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();

  phoneCamera.permissions.camera = "authorized";
  await changeAppState("active");
  expect(await screen.findByRole("button", { name: "Open camera" })).toBeOnTheScreen();
});

test("acceptance check 3: below parallel the light turns green, and the knee angle follows", async () => {
  await openCamera();
  await film(0, 0.5);
  expect(screen.getByLabelText("Depth light red: High")).toBeOnTheScreen();
  await waitFor(() => expect(kneeDeg()).toBeGreaterThan(155));

  await film(0.5, BOTTOM_S + 0.1);
  expect(screen.getByLabelText("Depth light green: Depth")).toBeOnTheScreen();
  await waitFor(() => expect(kneeDeg()).toBeLessThan(80));
  expect(phoneCamera.undisposedFrames).toBe(0);
});

test("a lifter who is not all in the picture is told to step back", async () => {
  const hint = "Step back so your whole body is in frame";
  await openCamera();
  await film(0, 0.5);
  expect(screen.queryByText(hint)).toBeNull();

  const aboveTheWaist = { ...PICTURES[0]!, height: PICTURES[0]!.height * 0.3 };
  for (let count = 0; count < 3; count++) await show(aboveTheWaist);
  expect(screen.getByText(hint)).toBeOnTheScreen();
});

test("frames reach the screen without a render", async () => {
  await openCamera();
  await film(0, 0.5);
  onRender.mockClear();
  await film(0, 0.5);
  expect(onRender).not.toHaveBeenCalled();
});

test("a take keeps landmarks that lie on the lifter, in the video's time, and is judged offline", async () => {
  await openCamera();
  await tap("Start recording");
  expect(phoneCamera.take).toMatchObject({ withSound: true, maxDuration: 90 });
  await film();
  await tap("Stop recording");

  const { localVideoPath, frameSize } = await keptTake();
  expect(screen.getByText("Provisional")).toBeOnTheScreen();
  expect(screen.getByText("1 of 1 rep passed")).toBeOnTheScreen();
  expect(await openTakePart(localVideoPath, "thumbnail")).not.toBeNull();
  const { frames } = (await readTakeTrack(localVideoPath, frameSize!))!;
  const truth = lifterTrack(SQUAT).frames;
  expect(frames.map(({ tMs }) => tMs)).toEqual(truth.map(({ tMs }) => Math.round(tMs)));
  frames.forEach(({ landmarks }, at) => {
    expect(landmarks[JOINT.leftHip]!.y).toBeCloseTo(truth[at]!.landmarks[JOINT.leftHip]!.y, 1);
  });
});

test("hands-free starts, sounds, counts and stops without a touch, over the lifter's music", async () => {
  recordPreferences.setState({ handsFree: true });
  await openCamera();
  while (!phoneCamera.take) await film(0, 0.1);
  await film();
  for (let waitedS = 0; phoneCamera.take && waitedS < 10; waitedS++) {
    clockMs += 1000;
    await film(0, 0.1);
  }

  await keptTake();
  expect(heard).toEqual(["Recording", "tone", "1", "Set recorded"]);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: "mixWithOthers" }),
  );
});

test("the overlay is mirrored and turned with the front camera's preview, and the video is not", async () => {
  await openCamera();
  await tap("Switch camera");
  act(() => phoneCamera.view!.onUIRotationChanged!(90));
  expect(phoneCamera.view).toMatchObject({ device: "front", mirrorMode: "off" });
  expect(screen.getByTestId("overlay")).toHaveStyle({
    transform: [{ rotate: "90deg" }, { scaleX: -1 }],
  });
});

test("with the microphone refused, the set is recorded without sound", async () => {
  phoneCamera.permissions.microphone = "not-determined";
  await openCamera();
  expect(screen.getByText("No microphone, so no sound")).toBeOnTheScreen();
  await tap("Start recording");
  expect(phoneCamera.take).toMatchObject({ withSound: false });
});

test("a call in mid-set keeps the take", async () => {
  const told = jest.spyOn(toast, "info").mockImplementation();
  playTone.mockImplementationOnce(() => {
    throw new Error("The audio session could not be activated.");
  });
  recordPreferences.setState({ handsFree: true });
  await openCamera();
  await tap("Start recording");
  await film(0, BOTTOM_S + 0.1);
  expect(playTone).toHaveBeenCalled();
  await act(async () => {
    phoneCamera.view!.onInterruptionStarted!("audio-device-in-use-by-another-client");
    phoneCamera.take!.end(new Error("Recording Stopped"));
  });
  await keptTake();
  expect(told).toHaveBeenCalledWith(expect.stringContaining("interrupted"));
});

test("leaving the app in mid-set keeps the take", async () => {
  await openCamera();
  await tap("Start recording");
  await changeAppState("background");
  expect(await keptTake()).toMatchObject({ status: "draft", lift: { weightKg: 200 } });
});

test("a recording that left no file says so, and the camera opens again", async () => {
  phoneCamera.video = new Uint8Array();
  await openCamera();
  await tap("Start recording");
  await tap("Stop recording");
  expect(await screen.findByText(/before anything was recorded/)).toBeOnTheScreen();
  await tap("Try again");
  await tap("Start recording");
  expect(phoneCamera.take).not.toBeNull();
});

test("going back in mid-set keeps the take, and offers it", async () => {
  await openCamera();
  await tap("Start recording");
  await tap("Back");
  expect(await screen.findByRole("button", { name: /Not submitted/ })).toBeOnTheScreen();
});

test("a model that fails to load still lets the set be recorded", async () => {
  loadTensorflowModel.mockRejectedValueOnce(new Error("Failed to create the interpreter."));
  await openCamera();
  expect(await screen.findByText(/Live tracking didn't start/)).toBeOnTheScreen();
  await tap("Start recording");
  await tap("Stop recording");
  expect(await keptTake()).toMatchObject({ provisional: null });
});

test("tracking goes on after frames that cannot be read, and says so while all are", async () => {
  const unreadable = async (frames: number) => {
    const frame = { dispose() {} } as CameraFrame;
    await act(async () => Array.from({ length: frames }, () => phoneCamera.processor!(frame)));
  };
  await openCamera();
  await film(0, 0.2);
  await unreadable(14);
  expect(screen.queryByText(/Live tracking/)).toBeNull();
  await unreadable(1);
  expect(screen.getByText(/Live tracking stopped/)).toBeOnTheScreen();

  await film(0.2, 0.5);
  expect(screen.queryByText(/Live tracking/)).toBeNull();
  expect(screen.getByLabelText("Depth light red: High")).toBeOnTheScreen();
});

test("an app that never hears the recorder stop finds the take and its landmarks at the next start", async () => {
  await openCamera();
  await tap("Start recording");
  await film(0, 0.5);
  await waitFor(() => expect([...disk.keys()]).toContainEqual(expect.stringMatching(/0\.json$/)));
  disk.set(phoneCamera.take!.uri, phoneCamera.video);

  const ports = { storage: takeStorage, files: takeFiles, locks: createLocks() };
  const nextStart = new Shelf(ports, session.user.id);
  await nextStart.load();
  const { localVideoPath, frameSize, lift } = nextStart.state.getState().takes[0]!;
  expect(localVideoPath).toBe(`takes/${lift.id}.${Platform.OS === "ios" ? "mov" : "mp4"}`);
  expect((await readTakeTrack(localVideoPath, frameSize!))!.frames[0]).toMatchObject({ tMs: 0 });
  await tap("Stop recording");
  await keptTake();
});

describe("with no room even for the take's record", () => {
  async function filmOnFullDisk() {
    const free = jest.replaceProperty(device, "freeBytes", 20e6);
    const write = jest.spyOn(takeStorage, "write").mockRejectedValue(new Error("No space left."));
    await openCamera();
    expect(await screen.findByText(/20 MB free/)).toBeOnTheScreen();
    await tap("Start recording");
    await tap("Stop recording");
    await screen.findByText(/could not be saved/);
    write.mockRestore();
    free.restore();
  }

  test("the video can be shared, and the take saved again", async () => {
    await filmOnFullDisk();
    await tap("Share video");
    await waitFor(() => expect(shareSheets).toMatchObject([{ bytes: phoneCamera.video }]));
    await tap("Try again");
    await keptTake();
  });

  test("leaving asks first, and puts the video in Photos", async () => {
    jest.spyOn(toast, "info").mockImplementation();
    await filmOnFullDisk();
    await tap("Back");
    expect(photoLibrary.videos).toEqual([]);
    await tap("Leave");
    await waitFor(() => expect(photoLibrary.videos).toEqual([phoneCamera.video]));
    await waitFor(() => expect([...disk.keys()].filter((uri) => /takes/.test(uri))).toEqual([]));
  });
});
