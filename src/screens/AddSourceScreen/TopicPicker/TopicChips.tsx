import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useStyles } from './TopicPicker.styles';

interface TopicChipsProps {
  /** The largest first. */
  categories: string[];
  selectedCategories: string[];
  onToggle: (category: string) => void;
}

/** More chips would push the line-up off a phone's screen. */
const INITIAL_CHIP_COUNT = 8;

export function TopicChips({
  categories,
  selectedCategories,
  onToggle,
}: TopicChipsProps): ReactNode {
  const styles = useStyles();
  const [chipCount, setChipCount] = useState(INITIAL_CHIP_COUNT);

  return (
    <View style={styles.topics}>
      {categories.slice(0, chipCount).map((category) => {
        const isSelected = selectedCategories.includes(category);
        return (
          <Chip
            key={category}
            role="checkbox"
            label={category}
            icon={isSelected ? Check : undefined}
            isSelected={isSelected}
            onPress={() => onToggle(category)}
          />
        );
      })}
      {chipCount < categories.length && (
        <Chip label="More topics" hasDropdown onPress={() => setChipCount(categories.length)} />
      )}
    </View>
  );
}
