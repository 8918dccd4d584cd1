import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CatalogShowList } from '../../components/CatalogShowList';
import { Section } from '../../components/Section';
import { usePopularEntriesQuery } from '../../queries/catalogQueries';

const MAX_ROW_COUNT = 10;

export function PopularSection(): ReactNode {
  const { navigate } = useNavigation();
  const entries = usePopularEntriesQuery('podcast', null);
  return (
    <Section
      title="Popular"
      action={{ label: 'All categories', onPress: () => navigate('PodcastCategories') }}
    >
      <CatalogShowList
        entries={entries}
        errorTitle="Popular shows are unavailable"
        isRanked
        maxCount={MAX_ROW_COUNT}
      />
    </Section>
  );
}
