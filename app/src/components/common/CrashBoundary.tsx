import { Component, type ReactNode } from "react";
import { View } from "react-native";

import { EmptyView } from "./EmptyView";

type CrashBoundaryProps = { message: string; children: ReactNode };
type CrashState = { crashed: boolean };

/** Offers a way on where a failed render would leave a blank screen. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashState> {
  override state = { crashed: false };

  static getDerivedStateFromError(): CrashState {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View role="alert" className="grow justify-center">
        <EmptyView
          icon="alert-triangle"
          title="Something went wrong"
          message={this.props.message}
          action={{ label: "Try again", onPress: () => this.setState({ crashed: false }) }}
        />
      </View>
    );
  }
}
