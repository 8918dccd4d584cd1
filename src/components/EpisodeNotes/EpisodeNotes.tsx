import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import type { EpisodeDetail } from '../../database/repositories/episodeRepository';
import { LinkHandlerContext, useOpenLink } from '../../hooks/useOpenLink';
import { usePlayEpisodeFrom } from '../../hooks/usePlayEpisodeFrom';
import { useSetting } from '../../hooks/useSetting';
import { parseNotes, parseTimestampHref } from '../../podcasts/parseNotes';
import { BlockView } from '../BlockView';
import { Text } from '../Text';
import { styles } from './EpisodeNotes.styles';

/** An episode's show notes, in which a timestamp plays from that time. They do not scroll. */
export function EpisodeNotes({ episode }: { episode: EpisodeDetail }): ReactNode {
  const { id, notesHtml, siteUrl, durationSec } = episode;
  const [textSize] = useSetting('textSize');
  const openLink = useOpenLink();
  const playFrom = usePlayEpisodeFrom(id);
  // React Compiler would also repeat `parseNotes` when `openLink` or `textSize` changes.
  const blocks = useMemo(
    () => parseNotes({ notesHtml, siteUrl, durationSec }),
    [notesHtml, siteUrl, durationSec],
  );

  function handleLink(href: string): void {
    const positionSec = parseTimestampHref(href);
    if (positionSec === null) openLink(href);
    else playFrom(positionSec);
  }

  if (blocks.length === 0) {
    return <Text color="onSurfaceVariant">This episode has no show notes.</Text>;
  }
  return (
    <LinkHandlerContext value={handleLink}>
      <View style={styles.blocks}>
        {blocks.map((block, index) => (
          <View key={index}>
            <BlockView block={block} fontSize={textSize} />
          </View>
        ))}
      </View>
    </LinkHandlerContext>
  );
}
