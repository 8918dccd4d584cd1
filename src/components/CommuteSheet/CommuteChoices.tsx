import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';
import { COMMUTE_VIEW_NAMES } from '../../commute/commutePlan';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { COMMUTE_MINUTE_RANGE, type Settings } from '../../stores/settingsStore';
import { LAYOUT, SPACING } from '../../theme';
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
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const { minimum, maximum, step } = COMMUTE_MINUTE_RANGE;
  const minutesLabel = `${minutes} minutes`;
  useVoiceOverAnnouncement(minutesLabel);
  const scopes: Scope[] = [
    { name: COMMUTE_VIEW_NAMES.unread, view: 'unread' },
    { name: COMMUTE_VIEW_NAMES.saved, view: 'saved' },
    ...folders.map(({ id, name }): Scope => ({ name, view: 'unread', folderId: id })),
  ];

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = layout.x + layout.width + SPACING.xxl - Math.min(windowWidth, LAYOUT.columnWidth);
    if (x > 0) scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  function renderScope({ name, view, folderId }: Scope): ReactNode {
    const isSelected = view === filter.view && folderId === filter.folderId;
    const selectScope = (): void =>
      void settingsStore.setState({ commuteView: view, commuteFolderId: folderId ?? null });
    return (
      <View key={folderId ?? view} onLayout={isSelected ? revealChip : undefined}>
        <Chip role="radio" label={name} isSelected={isSelected} onPress={selectScope} />
      </View>
    );
  }

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={`${step} minutes less`}
          isDisabled={minutes <= minimum}
          onPress={() => setMinutes(Math.max(minimum, minutes - step))}
        />
        <View accessible aria-label={minutesLabel} aria-live="polite" style={styles.minutes}>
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
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label="Stories from"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {scopes.map(renderScope)}
      </ScrollView>
      <SwitchRow title="End with a podcast" value={endsWithEpisode} onChange={setEndsWithEpisode} />
    </>
  );
}
