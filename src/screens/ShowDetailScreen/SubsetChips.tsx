import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import type { EpisodeFilter } from '../../database/repositories/episodeRepository';
import type { Show } from '../../database/repositories/showRepository';
import { formatUnplayedCount } from '../../podcasts/formatUnplayedCount';
import { useStyles } from './ShowDetailScreen.styles';

interface SubsetChipsProps {
  show: Show;
  subset: EpisodeFilter['subset'];
  onChange: (subset: EpisodeFilter['subset']) => void;
}

export function SubsetChips({ show, subset, onChange }: SubsetChipsProps): ReactNode {
  const options = [
    { value: 'all', label: `All ${show.episodeCount}` },
    {
      value: 'unplayed',
      label: `Unplayed ${formatUnplayedCount(show.unplayedCount) ?? ''}`.trim(),
    },
    { value: 'downloaded', label: 'Downloaded' },
  ] as const;
  return (
    <View role="radiogroup" aria-label="Episodes to list" style={useStyles().filters}>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === subset}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
