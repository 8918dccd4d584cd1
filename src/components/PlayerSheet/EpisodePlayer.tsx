import { StatusBar } from 'expo-status-bar';
import Check from 'lucide-react-native/icons/check';
import ListMusic from 'lucide-react-native/icons/list-music';
import Podcast from 'lucide-react-native/icons/podcast';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useEpisodeQuery, useTranscriptQuery } from '../../queries/episodeQueries';
import { useCommand } from '../../queries/useCommand';
import type { AudioItem } from '../../queue/queueHandlers';
import { getPlayerPalette, ThemeContext } from '../../theme';
import { useCoverColor } from '../Artwork';
import { EpisodeNotes } from '../EpisodeNotes';
import { type MenuItem, OverflowMenu } from '../OverflowMenu';
import { QueryContent } from '../QueryContent';
import { SegmentedControl } from '../SegmentedControl';
import { TintGradient } from '../TintGradient';
import { BottomFade } from './BottomFade';
import { ChapterControl } from './ChapterControl';
import { EpisodeCover } from './EpisodeCover';
import { EpisodeHeader } from './EpisodeHeader';
import { EpisodeTranscriptView } from './EpisodeTranscriptView';
import { PlayerLayout } from './PlayerLayout';
import type { PlayerProps } from './playerProps';
import { TOP_FADE_HEIGHT, useStyles } from './PlayerSheet.styles';
import { PlayerSurface } from './PlayerSurface';

const TABS = [
  { value: 'cover', label: 'Cover' },
  { value: 'transcript', label: 'Transcript' },
  { value: 'notes', label: 'Notes' },
] as const;

/** The Player of an episode, in the colour of its cover. */
export function EpisodePlayer({ item, actions }: PlayerProps<AudioItem>): ReactNode {
  const styles = useStyles();
  const { podcasts } = useServices();
  const palette = getPlayerPalette(useCoverColor(item.sourceName, item.imageUrl));
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('cover');
  const [headerBottom, setHeaderBottom] = useState(0);
  const episodeQuery = useEpisodeQuery(item.refId);
  // It loads with the Player, so that it is ready when its tab is chosen.
  const transcriptQuery = useTranscriptQuery(item.refId);
  const { mutate: markPlayed } = useCommand({
    mutationFn: () => podcasts.setEpisodePlayed(item.refId, true),
  });

  const feedUrl = episodeQuery.data?.feedUrl;
  const menuItems: MenuItem[] = [
    ...(feedUrl
      ? [{ label: 'Go to show', icon: Podcast, onPress: () => actions.openShow(feedUrl) }]
      : []),
    { label: 'Open Playlist', icon: ListMusic, onPress: actions.openPlaylist },
    { label: 'Mark played', icon: Check, onPress: markPlayed },
  ];

  return (
    <ThemeContext value={palette}>
      <StatusBar style="light" />
      <PlayerSurface tint={{ color: palette.background, height: headerBottom }}>
        <PlayerLayout
          item={item}
          actions={actions}
          barButton={<OverflowMenu items={menuItems} />}
          chip={<ChapterControl chapters={item.chapters} />}
          showsUpNext={tab === 'cover'}
        >
          <View
            onLayout={({ nativeEvent: { layout } }) => setHeaderBottom(layout.y + layout.height)}
          >
            <EpisodeHeader item={item} hasArtwork={tab !== 'cover'} />
            <View style={styles.tabs}>
              <SegmentedControl segments={TABS} value={tab} onChange={setTab} />
            </View>
          </View>
          <View style={styles.content}>
            {tab === 'cover' && <EpisodeCover item={item} />}
            {tab === 'transcript' && (
              <EpisodeTranscriptView
                key={item.refId}
                episodeId={item.refId}
                query={transcriptQuery}
              />
            )}
            {tab === 'notes' && (
              <ScrollView key={item.refId} contentContainerStyle={styles.notes}>
                <QueryContent query={episodeQuery}>
                  {(episode) => episode && <EpisodeNotes episode={episode} />}
                </QueryContent>
              </ScrollView>
            )}
            {tab === 'notes' && <BottomFade />}
            <TintGradient color={palette.background} height={TOP_FADE_HEIGHT} />
          </View>
        </PlayerLayout>
      </PlayerSurface>
    </ThemeContext>
  );
}
