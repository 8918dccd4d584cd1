import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { EpisodeSheet } from '../../components/EpisodeSheet';
import { EpisodeSection, type SectionDefinition } from './EpisodeSection';

const SECTIONS: SectionDefinition[] = [
  { title: 'Continue listening', listName: 'started' },
  { title: 'New episodes', listName: 'new' },
  { title: 'Downloads', listName: 'downloaded' },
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
