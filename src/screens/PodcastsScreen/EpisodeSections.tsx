import { useNavigation } from '@react-navigation/native';
import { subDays } from 'date-fns/subDays';
import { type ReactNode, useState } from 'react';
import { EpisodeSheet } from '../../components/EpisodeSheet';
import {
  listDownloadedEpisodes,
  listNewEpisodes,
  listStartedEpisodes,
} from '../../database/repositories/episodeRepository';
import { EpisodeSection, type SectionDefinition } from './EpisodeSection';

const MAX_NEW_EPISODE_AGE_DAYS = 14;

const SECTIONS: SectionDefinition[] = [
  { title: 'Continue listening', buttonName: 'queue', query: listStartedEpisodes },
  {
    title: 'New episodes',
    buttonName: 'queue',
    query: (database) => listNewEpisodes(database, subDays(new Date(), MAX_NEW_EPISODE_AGE_DAYS)),
  },
  { title: 'Downloads', buttonName: 'download', query: listDownloadedEpisodes },
];

export function EpisodeSections(): ReactNode {
  const navigation = useNavigation();
  const [openEpisodeId, setOpenEpisodeId] = useState<number | null>(null);

  function openShow(feedUrl: string): void {
    setOpenEpisodeId(null);
    navigation.navigate('ShowDetail', { feedUrl });
  }

  return (
    <>
      {SECTIONS.map((section) => (
        <EpisodeSection key={section.title} {...section} onOpenEpisode={setOpenEpisodeId} />
      ))}
      {openEpisodeId !== null && (
        <EpisodeSheet
          episodeId={openEpisodeId}
          onOpenShow={openShow}
          onClose={() => setOpenEpisodeId(null)}
        />
      )}
    </>
  );
}
