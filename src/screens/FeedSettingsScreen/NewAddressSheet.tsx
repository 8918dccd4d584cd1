import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FeedPreviewSheet } from '../../components/FeedPreviewSheet';
import { Text } from '../../components/Text';
import type { FetchedFeed } from '../../feeds/fetching/fetchFeed';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { removeLogins } from '../../utils/urlLogins';

interface NewAddressSheetProps {
  feedId: number;
  /** A feed's address, or that of a site on which to look for one. */
  address: string;
  onClose: () => void;
}

export function NewAddressSheet({ feedId, address, onClose }: NewAddressSheetProps): ReactNode {
  const { feeds, filters, notices } = useServices();
  const change = useCommand({
    async mutationFn(fetched: FetchedFeed) {
      await feeds.changeFeedUrl(feedId, fetched);
      await filters.applyRules();
    },
    onSuccess() {
      onClose();
      notices.showNotice('Address changed');
    },
  });

  return (
    <FeedPreviewSheet
      target={{ address }}
      onClose={onClose}
      renderControls={(fetched) => (
        <>
          <Text variant="secondary" color="onSurfaceVariant">
            Found at {removeLogins(fetched.url)}. Your stories and settings stay.
          </Text>
          <Button
            label="Use this address"
            isLoading={change.isPending}
            onPress={() => change.mutate(fetched)}
          />
        </>
      )}
    />
  );
}
