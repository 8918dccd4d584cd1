import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { useMarkErrorShown } from '../../queries/queryErrors';
import { joinMetadata } from '../../utils/formatting';
import { getUserMessage } from '../../utils/userError';
import { EmptyState } from '../EmptyState';
import { useSuppressToast } from '../ToastHost';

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
  const message = getUserMessage(error);
  useSuppressToast(message);
  useVoiceOverAnnouncement(joinMetadata(title, message), { isAlert: true });
  return (
    <EmptyState
      icon={TriangleAlert}
      title={title}
      message={message}
      action={{ label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}
