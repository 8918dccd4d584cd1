import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../Chip';
import { styles } from './CategoryChips.styles';

interface CategoryChipsProps {
  categories: string[];
  /** Null selects "Popular", which spans all categories. */
  selectedCategory: string | null;
  onSelect: (category: string | null) => void;
}

export function CategoryChips({
  categories,
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[null, ...categories].map((category) => (
        <Chip
          key={category}
          role="radio"
          label={category ?? 'Popular'}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ScrollView>
  );
}
