import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { PublisherLinks } from "./PublisherLinks";

afterEach(() => void delete process.env.EXPO_PUBLIC_PRIVACY_URL);

test("only the pages that the build names are offered, and they open outside the app", () => {
  process.env.EXPO_PUBLIC_PRIVACY_URL = "https://sidejudge.test/privacy";
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  render(<PublisherLinks />);

  expect(screen.getAllByRole("button")).toHaveLength(1);
  fireEvent.press(screen.getByRole("button", { name: "Privacy" }));
  expect(Linking.openURL).toHaveBeenCalledWith("https://sidejudge.test/privacy");
});
