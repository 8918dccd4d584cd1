import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { COMMUTE_VIEW_NAMES } from '../../commute/commutePlan';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { COMMUTE_MINUTE_RANGE, type Settings } from '../../stores/settingsStore';
import type { Folder } from '../../types';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { useStyles } from './CommuteSheet.styles';

interface CommuteChoicesProps {
  filter: ArticleFilter;
  folders: Folder[];
}

interface Scope {
  name: string;
  view: Settings['commuteView'];
  folderId?: number;
}

export function CommuteChoices({ filter, folders }: CommuteChoicesProps): ReactNode {
  const styles = useStyles();
  const { settingsStore } = useServices();
  const [minutes, setMinutes] = useSetting('commuteMinutes');
  const [endsWithEpisode, setEndsWithEpisode] = useSetting('commuteEndsWithEpisode');
  const { minimum, maximum, step } = COMMUTE_MINUTE_RANGE;
  const scopes: Scope[] = [
    { name: COMMUTE_VIEW_NAMES.unread, view: 'unread' },
    { name: COMMUTE_VIEW_NAMES.saved, view: 'saved' },
    ...folders.map(({ id, name }): Scope => ({ name, view: 'unread', folderId: id })),
  ];

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={`${step} minutes less`}
          isDisabled={minutes <= minimum}
          onPress={() => setMinutes(Math.max(minimum, minutes - step))}
        />
        <View
          accessible
          aria-label={`${minutes} minutes`}
          aria-live="polite"
          style={styles.minutes}
        >
          <Text variant="display">{minutes}</Text>
          <Text variant="headline">min</Text>
        </View>
        <IconButton
          icon={Plus}
          label={`${step} minutes more`}
          isDisabled={minutes >= maximum}
          onPress={() => setMinutes(Math.min(maximum, minutes + step))}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Stories from"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {scopes.map(({ name, view, folderId }) => (
          <Chip
            key={folderId ?? view}
            role="radio"
            label={name}
            isSelected={view === filter.view && folderId === filter.folderId}
            onPress={() =>
              settingsStore.setState({ commuteView: view, commuteFolderId: folderId ?? null })
            }
          />
        ))}
      </ScrollView>
      <SwitchRow title="End with a podcast" value={endsWithEpisode} onChange={setEndsWithEpisode} />
    </>
  );
}
