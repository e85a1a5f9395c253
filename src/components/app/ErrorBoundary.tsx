import { Component, type ReactNode } from 'react';
import { Button, EmptyState, Screen } from '../../design';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Resetting mounts the navigator anew, at Home. Running work continues, since it is outside React. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="lifebuoy"
          tone="warning"
          title="Something went wrong"
          message="This screen couldn’t be shown. Your chats and models are safe."
        >
          <Button label="Back to Home" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
