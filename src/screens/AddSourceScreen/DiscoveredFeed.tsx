import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useFeedPreviewQuery } from '../../queries/feedQueries';
import { getDisplayHost } from '../../utils/urls';
import { getUserMessage } from '../../utils/userError';
import { SuggestionList } from './SuggestionList';

/** The feed at a search query that is itself an address. It needs no catalog. */
export function DiscoveredFeed({ address }: { address: string }): ReactNode {
  const preview = useFeedPreviewQuery(address);
  if (!preview.isSuccess) {
    const detail = preview.isError ? getUserMessage(preview.error) : 'Looking for a feed…';
    return <Banner icon={Globe} title={address} detail={detail} />;
  }

  const { url, title, imageUrl } = preview.data.feed;
  const host = getDisplayHost(url);
  const suggestion = {
    address,
    feedUrl: url,
    title: title ?? host,
    subtitle: `Found on ${host}`,
    imageUrl,
  };
  return <SuggestionList suggestions={[suggestion]} />;
}
