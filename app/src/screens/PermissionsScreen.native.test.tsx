import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { PermissionsScreen } from "./PermissionsScreen";
import { phoneCamera, VisionCamera } from "../../../test/native/vision-camera";

const IOS = Platform.OS === "ios";

test("the explanations lead to the prompts, on iOS by Continue alone, and a refusal goes on", async () => {
  phoneCamera.permissions.camera = "not-determined";
  render(
    <QueryClientProvider client={new QueryClient()}>
      <PermissionsScreen />
    </QueryClientProvider>,
  );

  const ask = await screen.findByRole("button", { name: IOS ? "Continue" : "Allow all" });
  expect(screen.getAllByRole("button")).toHaveLength(IOS ? 1 : 3);
  fireEvent.press(ask);

  await screen.findByRole("button", { name: "Start lifting" });
  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
});
