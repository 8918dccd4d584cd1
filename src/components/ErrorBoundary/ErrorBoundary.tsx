import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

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
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Earshot couldn’t show this screen. Your library hasn’t changed."
          action={{
            label: 'Try again',
            icon: RotateCw,
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
