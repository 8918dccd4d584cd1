import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren, ReactNode } from 'react';
import { type FallbackProps, ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { Button } from '../Button';
import { RecoveryScreen } from '../RecoveryScreen';

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="Earshot couldn’t show this screen. Your library hasn’t changed."
    >
      <Button label="Try again" icon={RotateCw} onPress={resetErrorBoundary} />
    </RecoveryScreen>
  );
}

export function ErrorBoundary({ children }: PropsWithChildren): ReactNode {
  return <ReactErrorBoundary FallbackComponent={RenderFailure}>{children}</ReactErrorBoundary>;
}
