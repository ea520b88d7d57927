import { Component, type PropsWithChildren, type ReactNode } from "react";
import { Platform } from "react-native";
import { FaultPage } from "./FaultPage";

/** Keeps a screen's error from ending the process, and the recording with it. */
export class CrashBoundary extends Component<PropsWithChildren> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidMount(): void {
    if (Platform.OS === "web") return;
    // Boundaries miss errors in handlers and timers, which a release build treats as fatal.
    const report = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error) => report(error, false));
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <FaultPage
        fault="crash"
        onAction={() => this.setState({ crashed: false })}
      />
    );
  }
}
