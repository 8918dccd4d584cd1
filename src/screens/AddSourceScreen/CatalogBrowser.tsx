import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../../components/Chip';
import { useCatalogCategories, usePopularEntries } from '../../hooks/useCatalog';
import { styles } from './AddSourceScreen.styles';
import { CatalogList } from './CatalogList';

const ERROR_TITLES = { site: 'Search is unavailable', topic: 'Topics are unavailable' };

/** The catalog's most popular entries of `kind`, overall or in a chosen category. */
export function CatalogBrowser({ kind }: { kind: 'site' | 'topic' }): ReactNode {
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);
  const categories = useCatalogCategories(kind);
  const entries = usePopularEntries(kind, selectedCategory);
  return (
    <>
      {categories.data && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}
        >
          {[null, ...categories.data].map((category) => (
            <Chip
              key={category}
              role="radio"
              label={category ?? 'Popular'}
              isSelected={category === selectedCategory}
              onPress={() => setSelectedCategory(category)}
            />
          ))}
        </ScrollView>
      )}
      <CatalogList entries={entries} errorTitle={ERROR_TITLES[kind]} onRetry={categories.refetch} />
    </>
  );
}
