import { PortalHost } from "@rn-primitives/portal";
import { render, screen } from "@testing-library/react-native";
import { Keyboard, ScrollView, Text, View } from "react-native";

import { UnderLayers } from "./layer";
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

test("TalkBack reaches only the topmost sheet, and the screen again once all are closed", () => {
  const sheets = (open: number) => (
    <>
      <UnderLayers>
        <Text>Feed</Text>
      </UnderLayers>
      {["Filters", "Country"].map((title, index) => (
        <Sheet key={title} open={index < open} title={title} onClose={() => {}}>
          <View />
        </Sheet>
      ))}
      <PortalHost />
    </>
  );
  // By Android's own prop, since the library's queries also heed the modal one of iOS.
  const reached = () =>
    ["Feed", "Filters", "Country"].filter((text) => {
      let view = screen.queryByText(text, { includeHiddenElements: true });
      if (!view) return false;
      while (view && view.props?.importantForAccessibility !== "no-hide-descendants")
        view = view.parent;
      return !view;
    });

  render(sheets(1));
  expect(reached()).toEqual(["Filters"]);
  screen.rerender(sheets(2));
  expect(reached()).toEqual(["Country"]);
  screen.rerender(sheets(0));
  expect(reached()).toEqual(["Feed"]);
});
