import { PortalHost } from "@rn-primitives/portal";
import { render, screen } from "@testing-library/react-native";
import { Keyboard, ScrollView, Text, View } from "react-native";

import { Sheet } from "./sheet";

function openSheet() {
  render(
    <>
      <Sheet open title="Filters" onClose={() => {}}>
        <Text>Weight class</Text>
      </Sheet>
      <PortalHost />
    </>,
  );
  return screen.findByText("Weight class");
}

test("nothing around a sheet's scroll view claims a touch, which would stop it scrolling", async () => {
  await openSheet();

  const around = screen
    .UNSAFE_getAllByType(View)
    .filter((view) => view.findAllByType(ScrollView).length > 0);
  const claims = around.map(({ props }) => Boolean(props.onStartShouldSetResponder?.()));
  expect(new Set(claims)).toEqual(new Set([false]));
});

test("a sheet closes the keyboard that would cover it", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await openSheet();

  expect(dismiss).toHaveBeenCalledTimes(1);
});
