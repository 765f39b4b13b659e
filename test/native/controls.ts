import { screen, userEvent } from "@testing-library/react-native";

/** Waits until the button is there and enabled, and presses it. */
export async function tap(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}
