import { Component, type ReactNode } from "react";
import { View } from "react-native";

import { EmptyView } from "./EmptyView";

type CrashState = { crashed: boolean };

/** Offers a way on where a failed render would leave a blank screen. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state = { crashed: false };

  static getDerivedStateFromError(): CrashState {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View role="alert" className="flex-1 justify-center bg-page">
        <EmptyView
          icon="alert-triangle"
          title="Something went wrong"
          message="Your lifts are safe."
          action={{ label: "Try again", onPress: () => this.setState({ crashed: false }) }}
        />
      </View>
    );
  }
}
