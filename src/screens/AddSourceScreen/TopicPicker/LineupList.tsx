import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CatalogEntry } from '../../../api/catalogApi';
import { Artwork } from '../../../components/Artwork';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { useCatalogArtworkLookup } from '../../../queries/catalogQueries';
import { joinMetadata } from '../../../utils/formatting';
import { useStyles } from './TopicPicker.styles';

interface LineupListProps {
  entries: CatalogEntry[];
  excludedIds: number[];
  onToggle: (entryId: number) => void;
}

export function LineupList({ entries, excludedIds, onToggle }: LineupListProps): ReactNode {
  const styles = useStyles();
  const getArtworkUrl = useCatalogArtworkLookup();

  return (
    <Card>
      {entries.length === 0 && <ListSkeleton layout="listRow" rowCount={3} />}
      {entries.map(({ id, kind, title, category }) => {
        const isSelected = !excludedIds.includes(id);
        const isPodcast = kind === 'podcast';
        return (
          <ListRow
            key={id}
            role="checkbox"
            isChecked={isSelected}
            title={title}
            subtitle={joinMetadata(category, isPodcast && 'Podcast')}
            leading={
              <Artwork name={title} imageUrl={isPodcast ? getArtworkUrl(id) : null} size={40} />
            }
            trailing={
              <View style={[styles.mark, isSelected && styles.selectedMark]}>
                <Icon
                  icon={isSelected ? Check : Plus}
                  size={16}
                  color={isSelected ? 'onPrimary' : 'onSurface'}
                />
              </View>
            }
            onPress={() => onToggle(id)}
          />
        );
      })}
    </Card>
  );
}
