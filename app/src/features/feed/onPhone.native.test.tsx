import "../../../../test/native/networking";

import { fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { replaceSession } from "@/services/session/store";

import { type NativeServer, startNativeServer } from "../../../../test/native/server";

let server: NativeServer;

beforeAll(async () => {
  server = await startNativeServer();
});
afterAll(() => server.close());

async function press(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test("an athlete reacts in the feed, comments from the leaderboard, reports and follows", async () => {
  const { athlete } = await server.postedLift();
  const viewer = await server.athlete();
  await replaceSession(viewer);
  render(<App />);

  await press("radio", "Discover");
  await press("checkbox", "fire, 0");
  expect(await screen.findByRole("checkbox", { name: "fire, 1" })).toBeChecked();

  await press("tab", /Leaderboard/);
  await press("button", "Filters");
  await press("radio", "83");
  await press("button", "Apply");
  await screen.findByRole("button", { name: "Clear 83 kg" });
  await press("button", /^Rank 1/);

  fireEvent.changeText(await screen.findByLabelText("Add a comment"), "Three white lights.");
  await press("button", "Send");
  expect(await screen.findByText("Three white lights.")).toBeOnTheScreen();

  await press("button", "Report lift");
  await press("radio", "Spam");
  await press("button", "Send report");
  await screen.findByText("Reported. A moderator will review it.");

  fireEvent.press(await screen.findByText(athlete.displayName));
  await press("button", "Follow");
  await screen.findByText("Unfollow");
  fireEvent.press(screen.getByText("Followers"));
  expect(await screen.findByText(viewer.user.displayName!)).toBeOnTheScreen();
});
