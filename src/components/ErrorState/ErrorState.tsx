import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useMarkErrorShown } from '../../queries/queryErrors';
import { getUserMessage } from '../../utils/userError';
import { EmptyState } from '../EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({
  error,
  onRetry,
  title = 'This didn’t load',
}: ErrorStateProps): ReactNode {
  useMarkErrorShown(error);
  return (
    <EmptyState
      icon={TriangleAlert}
      title={title}
      message={getUserMessage(error)}
      action={{ label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}
