import NetInfo from "@react-native-community/netinfo";
import { act, render, screen } from "@testing-library/react-native";

import { OfflineBanner } from "./OfflineBanner";
import { setConnected } from "../../../../test/native/netinfo";

test("the banner comes and goes with the network", async () => {
  render(<OfflineBanner />);
  expect(screen.queryByText(/offline/)).toBeNull();
  await act(async () => setConnected(false));
  expect(screen.getByText(/offline/)).toBeOnTheScreen();
  await act(async () => setConnected(true));
  expect(screen.queryByText(/offline/)).toBeNull();
});

test("NetInfo is kept from asking another host whether the network works", () => {
  const [settings] = jest.mocked(NetInfo.configure).mock.lastCall ?? [];
  expect(settings?.reachabilityShouldRun?.()).toBe(false);
});
