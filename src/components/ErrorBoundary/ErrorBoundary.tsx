import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crashed component tree with a recovery screen. Playback runs outside that tree. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
