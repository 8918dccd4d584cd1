import type { ReactNode } from 'react';
import { FeedPreviewSheet, type PreviewTarget } from '../../components/FeedPreviewSheet';
import type { Feed } from '../../types';
import { SubscriptionControls } from './SubscriptionControls';

interface SubscriptionSheetProps {
  target: PreviewTarget;
  /** Called after the sheet has closed. */
  onSubscribed: (feed: Feed) => void;
  onClose: () => void;
}

export function SubscriptionSheet({
  target,
  onSubscribed,
  onClose,
}: SubscriptionSheetProps): ReactNode {
  return (
    <FeedPreviewSheet
      target={target}
      onClose={onClose}
      renderControls={(feed, { title, isTopic }) => (
        <SubscriptionControls
          feed={feed}
          options={{ title, isTopic }}
          onSubscribed={onSubscribed}
          onClose={onClose}
        />
      )}
    />
  );
}
