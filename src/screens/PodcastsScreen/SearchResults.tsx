import { useNavigation } from '@react-navigation/native';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CatalogShowList } from '../../components/CatalogShowList';
import { ListRow } from '../../components/ListRow';
import { useCatalogSearchQuery } from '../../queries/catalogQueries';
import { canLeaveDevice } from '../../utils/canLeaveDevice';
import { FEED_SCHEME_PATTERN, getDisplayHost, parseTypedUrl } from '../../utils/urls';

/** A bare host name can be an address or a show's title. */
const HOST_PATTERN = /^\S+\.[a-z]{2,}$/i;

export function SearchResults({ query }: { query: string }): ReactNode {
  const navigation = useNavigation();
  const isSearchable = canLeaveDevice(query, 'search');
  const feedUrl =
    !isSearchable || HOST_PATTERN.test(query)
      ? parseTypedUrl(query.replace(FEED_SCHEME_PATTERN, ''))
      : null;
  if (!feedUrl) return <CatalogResults query={query} />;

  return (
    <>
      <Card>
        <ListRow
          icon={Rss}
          title="Open this show"
          subtitle={getDisplayHost(feedUrl)}
          onPress={() => navigation.navigate('ShowDetail', { feedUrl })}
        />
      </Card>
      {isSearchable && <CatalogResults query={query} />}
    </>
  );
}

function CatalogResults({ query }: { query: string }): ReactNode {
  const entries = useCatalogSearchQuery(query, 'podcast');
  return <CatalogShowList entries={entries} errorTitle="Search is unavailable" />;
}
