import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { useCommandCallback } from '../../queries/useCommand';
import { SPACING } from '../../theme';
import { UserError } from '../../utils/userError';
import { CommuteSheet } from '../CommuteSheet';
import { Icon } from '../Icon';
import { PopupMenu } from '../PopupMenu';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './PlayMenu.styles';
import { PlayMenuRows } from './PlayMenuRows';

/** Play all for the articles that match `filter`, with a menu of the other ways to listen. */
export function PlayMenu({ filter }: { filter: ArticleFilter }): ReactNode {
  const styles = useStyles();
  const { headlines, playback, queue } = useServices();
  const [isPlanningCommute, setIsPlanningCommute] = useState(false);
  const playHeadlines = useCommandCallback({
    mutationFn: () => headlines.playHeadlines(filter),
  });
  const playAll = useCommandCallback({
    async mutationFn() {
      const refs = await queue.listPlayableArticles(filter);
      if (refs.length === 0) throw new UserError('Nothing here to read aloud');
      await playback.playItems(refs);
    },
  });

  const renderSplitButton = (openMenu: () => void): ReactNode => (
    <View style={styles.splitButton}>
      <Touchable
        aria-label="Play all"
        hitSlop={SPACING.xxs}
        onPress={() => playAll()}
        style={styles.mainButton}
      >
        <Icon icon={Play} size={16} color="onPrimary" isFilled />
        <Text variant="bodyBold" color="onPrimary">
          Play all
        </Text>
      </Touchable>
      <View style={styles.divider} />
      <Touchable
        aria-label="More ways to play"
        hitSlop={SPACING.xxs}
        onPress={openMenu}
        style={styles.menuButton}
      >
        <Icon icon={ChevronDown} size={18} color="onPrimary" />
      </Touchable>
    </View>
  );

  return (
    <>
      <PopupMenu renderAnchor={renderSplitButton}>
        {(closeMenu) => (
          <PlayMenuRows
            filter={filter}
            onPlayAll={playAll}
            onPlayHeadlines={playHeadlines}
            onPlanCommute={() => setIsPlanningCommute(true)}
            onClose={closeMenu}
          />
        )}
      </PopupMenu>
      {isPlanningCommute && <CommuteSheet onClose={() => setIsPlanningCommute(false)} />}
    </>
  );
}
