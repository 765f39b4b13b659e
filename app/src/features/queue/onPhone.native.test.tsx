import "../../../../test/native/networking";

import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { PortalHost } from "@rn-primitives/portal";
import { act, fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native";

import { toast } from "@/components/ui/toast";
import type { StackParams } from "@/navigation/routes";
import { AnalysisResultScreen } from "@/screens/AnalysisResultScreen";
import { SharePrScreen } from "@/screens/SharePrScreen";
import { TakePreviewScreen } from "@/screens/TakePreviewScreen";
import { AccountCacheProvider } from "@/services/query/AccountCacheProvider";
import { replaceSession, useSession } from "@/services/session/store";
import { useSocketConnection } from "@/services/socket/hooks";

import { QueueStrip } from "./components/QueueStrip";
import { useQueueRunner } from "./hooks/useQueueRunner";
import { useSpaceWarning } from "./hooks/useSpaceWarning";
import { takeQueueOf } from "./repositories/takeRepository";
import { tap } from "../../../../test/native/controls";
import { device, disk, moveContainer, Paths } from "../../../../test/native/expo-file-system";
import { photoLibrary } from "../../../../test/native/expo-media-library";
import { shareSheets } from "../../../../test/native/expo-sharing";
import { players } from "../../../../test/native/expo-video";
import { setConnected } from "../../../../test/native/netinfo";
import { testServer } from "../../../../test/native/relay";
import { type NativeServer, startNativeServer } from "../../../../test/native/server";

const Stack = createNativeStackNavigator<StackParams>();

function Screens() {
  useSocketConnection();
  useQueueRunner();
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={QueueStrip} />
        <Stack.Screen name="TakePreview" component={TakePreviewScreen} />
        <Stack.Screen name="AnalysisResult" component={AnalysisResultScreen} />
        <Stack.Screen name="SharePr" component={SharePrScreen} />
      </Stack.Navigator>
      <PortalHost />
    </NavigationContainer>
  );
}

/** Hands the queue a recording as the camera does, and submits it from the preview. */
async function recordAndSubmit(extension = "mp4") {
  const videoUri = `${Paths.cache.uri}/VisionCamera.${extension}`;
  disk.set(videoUri, server.video);
  const lift = {
    ...({ discipline: "squat", weightKg: 200, reps: 1, bodyweightKg: 83, sex: "male" } as const),
    ...{ id: randomUUID(), country: "DE", recordedAt: "2027-01-04T23:30:00-08:00" },
  };
  const queue = takeQueueOf(useSession.getState().accountId!);
  const localVideoPath = `takes/${lift.id}.${extension}`;
  await queue.keep({ lift, localVideoPath, videoUri, track: null });

  render(<Screens />, { wrapper: AccountCacheProvider });
  await tap(/Not submitted/);
  await tap("Submit");
}

async function openShareScreen() {
  await tap("Share PR");
  // Nothing is laid out under Jest, and the card is drawn once it has been.
  fireEvent(await screen.findByText("NEW PR · SQUAT", { includeHiddenElements: true }), "layout");
}

const scoreShown = () => screen.findByLabelText("Form score 82 out of 100");
const takeFiles = () => [...disk.keys()].filter((uri) => uri.startsWith(Paths.document.uri));

let server: NativeServer;

beforeAll(async () => {
  server = await startNativeServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  setConnected(true);
  disk.clear();
  Object.assign(photoLibrary, { access: "addOnly", videos: [] });
  shareSheets.length = testServer.requests.length = 0;
  await AsyncStorage.clear();
  await replaceSession(await server.athlete());
});

test("acceptance check 5: in airplane mode a lift is local and in Photos, and uploads on reconnect", async () => {
  setConnected(false);
  await recordAndSubmit();

  expect(await screen.findByRole("status", { name: "Local" })).toBeOnTheScreen();
  await waitFor(() => expect(photoLibrary.videos).toEqual([server.video]));
  expect(testServer.requests).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toContainEqual(
    expect.stringMatching(/^sidejudge\.take\.[\w-]{36}$/),
  );

  act(() => setConnected(true));
  expect(await scoreShown()).toBeOnTheScreen();
  await waitFor(() => expect(takeFiles()).toEqual([]));
});

test("acceptance check 11: Share PR opens the share sheet with the video and its card", async () => {
  await recordAndSubmit();
  await openShareScreen();
  await waitFor(() => expect(shareSheets).toHaveLength(1));

  const { bytes, ...file } = shareSheets[0]!;
  const cardPixel = ["-vf", "format=rgb24,crop=1:1:540:400", "-f", "rawvideo"];
  const colours = execFileSync("ffmpeg", ["-v", "error", "-i", "-", ...cardPixel, "-"], {
    input: bytes,
  });
  expect(file).toEqual({ name: "sidejudge-squat-2027-01-04.mp4", mimeType: "video/mp4" });
  expect([...colours.subarray(0, 3)].map((level) => level > 128)).toEqual([true, false, false]);
});

test("offline, a PR is shared as its card alone or as the plain video", async () => {
  await recordAndSubmit();
  await scoreShown();
  act(() => setConnected(false));
  await openShareScreen();
  await tap("Share card");
  await tap("Share plain video");

  await waitFor(() =>
    expect(shareSheets).toMatchObject([{ mimeType: "image/png" }, { bytes: server.video }]),
  );
});

test("an iPhone's QuickTime take is saved, scored and shared under its own extension", async () => {
  await recordAndSubmit("mov");
  await scoreShown();
  act(() => setConnected(false));
  await openShareScreen();
  await tap("Share plain video");

  await waitFor(() => expect(shareSheets).toMatchObject([{ name: "sidejudge-lift.mov" }]));
  expect(photoLibrary.videos).toEqual([server.video]);
});

test("a queued clip still uploads after an update has moved the documents folder", async () => {
  setConnected(false);
  await recordAndSubmit();
  await waitFor(() => expect(photoLibrary.videos).toHaveLength(1));
  screen.unmount();

  moveContainer("file:///app/2");
  render(<Screens />, { wrapper: AccountCacheProvider });
  await tap(/Local/);
  act(() => setConnected(true));

  expect(await scoreShown()).toBeOnTheScreen();
});

test("without the Photos permission a toast says so, and the lift is still logged", async () => {
  const toasted = jest.spyOn(toast, "error").mockReturnValue(0);
  photoLibrary.access = "none";
  await recordAndSubmit();

  expect(await scoreShown()).toBeOnTheScreen();
  expect(toasted.mock.calls).toEqual([["Not saved to Photos"]]);
});

test("a lift is discarded only once that is confirmed", async () => {
  setConnected(false);
  await recordAndSubmit();
  await tap("Discard lift");
  await tap("Keep it");
  expect(takeFiles()).toHaveLength(1);

  await tap("Discard lift");
  await tap("Discard");
  await waitFor(() => expect(takeFiles()).toEqual([]));
});

test("tapping a call stops the player on its deciding frame, whatever the speed", async () => {
  await recordAndSubmit();
  await scoreShown();
  await tap("Play");
  await tap(/^Rep 1 lockout passed/);
  await tap("Speed 1×");

  expect(players.at(-1)).toMatchObject({ playing: false, currentTime: expect.closeTo(2.8) });
});

test("a full disk is told before recording", async () => {
  jest.replaceProperty(device, "freeBytes", 20e6);
  const { result } = renderHook(useSpaceWarning, { wrapper: AccountCacheProvider });

  await waitFor(() => expect(result.current).toMatch("20 MB free"));
});
