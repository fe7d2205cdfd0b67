import { Component, type PropsWithChildren } from "react";
import { ErrorState, Screen } from "@/components/kit";

interface ErrorBoundaryProps extends PropsWithChildren {
  onError(error: unknown): void;
  onRestart(): void;
}

/** Stands in for screens that crashed, and starts them afresh when asked. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  restart = () => {
    this.props.onRestart();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <ErrorState title="Something went wrong" message="Everything you saved is safe." onRetry={this.restart} />
      </Screen>
    );
  }
}
