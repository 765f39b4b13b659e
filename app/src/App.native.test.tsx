import "../../test/native/networking";

import { API, type Session } from "@sidejudge/core";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import { replaceSession, sessionKeeper } from "@/services/session/store";
import { useSocketConnected } from "@/services/socket/hooks";

import { App } from "./App";
import { App as DevelopmentApp } from "../../dev/app/App";
import { appClient } from "../../test/app-client";
import { alerts, tapAlert } from "../../test/native/expo-notifications";
import { setConnected } from "../../test/native/netinfo";
import { testServer } from "../../test/native/relay";
import { type NativeServer, startNativeServer } from "../../test/native/server";
import { followLink, launchWithLink, setAppState } from "../../test/native/system";

let server: NativeServer;

beforeAll(async () => {
  server = await startNativeServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  await replaceSession(null);
  launchWithLink(null);
  setAppState("active");
  setConnected(true);
});

function apiOf(session: Session) {
  return appClient(testServer.url, session).api;
}

async function magicLinkFor(lifter: Session) {
  await apiOf(lifter).callApi(API.sendMagicLink, { body: { email: lifter.user.email } });
  return (await server.lastMail()).match(/sidejudge:\/\/\S+/)![0];
}

test("a magic link starts the app and signs in", async () => {
  const lifter = await server.athlete();
  launchWithLink(await magicLinkFor(lifter));
  render(<App />);

  fireEvent.press(await screen.findByText("Keep using links"));

  await screen.findByText("Follow athletes or switch to Discover.");
  expect((await sessionKeeper.read())?.user.id).toBe(lifter.user.id);
});

test.each(["closed", "running"])(
  "a lift's link that finds the app %s and signed out opens after the sign-in",
  async (state) => {
    const liftLink = `sidejudge://lifts/${(await server.postedLift()).id}`;
    if (state === "closed") launchWithLink(liftLink);
    render(<App />);
    await screen.findByLabelText("Email");
    if (state === "running") act(() => followLink(liftLink));

    const magicLink = await magicLinkFor(await server.athlete());
    act(() => followLink(magicLink));
    fireEvent.press(await screen.findByText("Keep using links"));

    expect(await screen.findByText("135.02")).toBeOnTheScreen();
  },
);

test("the app opens offline with an expired token, and renews it on reconnecting", async () => {
  const lifter = await server.athlete();
  await replaceSession({ ...lifter, accessToken: "expired" });
  setConnected(false);
  render(<App />);

  await screen.findByText("You're offline");
  expect(await sessionKeeper.read()).toMatchObject({ refreshToken: lifter.refreshToken });

  act(() => setConnected(true));
  await screen.findByText("Follow athletes or switch to Discover.");
  expect((await sessionKeeper.read())?.accessToken).not.toBe("expired");
});

test("the local PushService gives a banner in the app, and behind it an alert that opens its subject", async () => {
  const [lifter, first, second] = [
    await server.athlete(),
    await server.athlete(),
    await server.athlete(),
  ];
  const follow = (fan: Session) =>
    apiOf(fan).callApi(API.follow, { params: { id: lifter.user.id } });
  await replaceSession(lifter);
  render(<DevelopmentApp />);
  await screen.findByText("Follow athletes or switch to Discover.");
  await waitFor(() => expect(useSocketConnected.getState()).toBe(true));

  await follow(first);
  await screen.findByText(`${first.user.displayName} started following you.`);
  expect(alerts).toEqual([]);

  setAppState("background");
  await follow(second);
  await waitFor(() => expect(alerts).toHaveLength(1));
  act(() => tapAlert(alerts[0]));
  expect(await screen.findByRole("button", { name: /^Follow\b/ })).toBeOnTheScreen();
});
