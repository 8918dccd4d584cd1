import { useNavigation } from '@react-navigation/native';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CatalogShowList } from '../../components/CatalogShowList';
import { ListRow } from '../../components/ListRow';
import { useCatalogSearchQuery } from '../../queries/catalogQueries';
import { canLeaveDevice } from '../../utils/canLeaveDevice';
import { getDisplayHost, parseTypedUrl } from '../../utils/urls';

export function SearchResults({ query }: { query: string }): ReactNode {
  const navigation = useNavigation();
  const feedUrl = canLeaveDevice(query, 'search') ? null : parseTypedUrl(query);
  if (!feedUrl) return <CatalogResults query={query} />;

  return (
    <Card>
      <ListRow
        icon={Rss}
        title="Open this podcast"
        subtitle={getDisplayHost(feedUrl)}
        onPress={() => navigation.navigate('ShowDetail', { feedUrl })}
      />
    </Card>
  );
}

function CatalogResults({ query }: { query: string }): ReactNode {
  const entries = useCatalogSearchQuery(query, 'podcast');
  return <CatalogShowList entries={entries} errorTitle="Search is unavailable" />;
}
