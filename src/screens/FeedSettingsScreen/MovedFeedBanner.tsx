import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { hasEditableUrl } from '../../feeds/storing/changeFeedUrl';
import type { Feed } from '../../types';
import { NewAddressSheet } from './NewAddressSheet';

/** Offers to look on its site for a feed whose address no longer exists. */
export function MovedFeedBanner({ feed }: { feed: Feed }): ReactNode {
  const [isSearching, setIsSearching] = useState(false);
  if (feed.errorCode !== 'notFound' || !hasEditableUrl(feed)) return null;

  const siteUrl =
    feed.siteUrl && feed.siteUrl !== feed.url ? feed.siteUrl : new URL(feed.url).origin;
  return (
    <>
      <Banner
        icon={Search}
        title="It may have moved"
        action={{ label: 'Find new address', onPress: () => setIsSearching(true) }}
      />
      {isSearching && (
        <NewAddressSheet feedId={feed.id} address={siteUrl} onClose={() => setIsSearching(false)} />
      )}
    </>
  );
}
