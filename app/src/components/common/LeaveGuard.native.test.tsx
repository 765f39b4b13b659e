import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { PortalHost } from "@rn-primitives/portal";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { LeaveGuard } from "./LeaveGuard";

const Stack = createNativeStackNavigator();

test("the question closes when its screen is covered, and is asked again from under the cover", () => {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">{() => <LeaveGuard unsaved />}</Stack.Screen>
        <Stack.Screen name="Cover">{() => null}</Stack.Screen>
      </Stack.Navigator>
      <PortalHost />
    </NavigationContainer>,
  );
  act(() => navigation.dispatch(StackActions.push("Form")));
  act(() => navigation.goBack());
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();

  act(() => navigation.dispatch(StackActions.push("Cover")));
  expect(screen.queryByText("Discard your changes?")).toBeNull();

  act(() => navigation.dispatch(StackActions.popToTop()));
  fireEvent.press(screen.getByRole("button", { name: "Discard" }));
  expect(navigation.getCurrentRoute()?.name).toBe("Home");
});
